import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { placeNameSchema } from '@/domain/places/userPlaces';
import { getSavedPlaceName } from '@/features/places/savedPlaceLabels';
import { SavedPlaceList } from '@/features/places/SavedPlaceList';
import { useSavedPlacesEditor } from '@/hooks/places/useSavedPlacesEditor';

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const { savedPlaces, keyToName, placeToRemove, isSaving, startAdding, ...editor } = useSavedPlacesEditor();

  return (
    <Screen
      title={t('places.savedPlaces')}
      onBack={editor.goBack}
      footer={startAdding && <Button icon="add" label={t('places.manage.add')} onPress={startAdding} />}
      testID="saved-places"
    >
      <Text tone="muted">
        {t(savedPlaces && !startAdding ? 'places.manage.full' : 'places.manage.intro')}
      </Text>
      {savedPlaces && (
        <SavedPlaceList
          places={savedPlaces}
          onChooseLocation={editor.chooseLocation}
          onRename={editor.startRenaming}
          onRemove={editor.startRemoving}
        />
      )}
      {!savedPlaces && (editor.canLoad ? <SkeletonList /> : <ErrorState onRetry={editor.retryLoading} />)}
      {keyToName && (
        <TextPromptDialog
          isVisible
          title={t('places.manage.nameTitle')}
          label={t('places.manage.nameLabel')}
          placeholder={t('places.manage.namePlaceholder')}
          submitLabel={t(keyToName.name ? 'common.save' : 'common.continue')}
          value={keyToName.name ?? ''}
          schema={placeNameSchema}
          isSubmitting={isSaving}
          onSubmit={editor.submitName}
          onClose={editor.closeDialog}
        />
      )}
      {placeToRemove && (
        <Dialog
          isVisible
          tone="danger"
          title={t('places.manage.removeTitle', { name: getSavedPlaceName(t, placeToRemove) })}
          message={placeToRemove.label}
          confirmAction={{
            label: t('places.manage.confirmRemove'),
            isLoading: isSaving,
            onPress: editor.confirmRemoval,
          }}
          cancelLabel={t('places.manage.keep')}
          onClose={editor.closeDialog}
        />
      )}
    </Screen>
  );
}
