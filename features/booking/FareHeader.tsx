import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import { pickupNoteSchema } from '@/domain/ride/booking';
import { clampEtaS } from '@/domain/ride/tripProgress';

interface FareHeaderProps {
  route: RouteEstimate | undefined;
  pickupNote: string;
  onChangePickupNote: (note: string) => void;
}

export function FareHeader({ route, pickupNote, onChangePickupNote }: FareHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isEditingNote, setIsEditingNote] = useState(false);

  function saveNote(note: string): void {
    onChangePickupNote(note);
    setIsEditingNote(false);
  }

  return (
    <View style={layoutStyles.compactRow}>
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="subheading">
          {route
            ? t('booking.fares.route', { distanceM: route.distanceM, durationS: clampEtaS(route.durationS) })
            : t('booking.fares.title')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('booking.fares.approximateRoute')}
        </Text>
      </View>
      <Chip
        icon={pickupNote ? 'checkmark' : 'create-outline'}
        label={t(pickupNote ? 'booking.note.edit' : 'booking.note.add')}
        onPress={() => setIsEditingNote(true)}
      />
      <TextPromptDialog
        isVisible={isEditingNote}
        title={t('booking.note.title')}
        label={t('booking.note.label')}
        placeholder={t('booking.note.placeholder')}
        submitLabel={t('common.save')}
        value={pickupNote}
        schema={pickupNoteSchema}
        onSubmit={saveNote}
        onClose={() => setIsEditingNote(false)}
      />
    </View>
  );
}
