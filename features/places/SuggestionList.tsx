import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import type { DescribedPlace } from '@/domain/places/userPlaces';
import { PlaceRows } from '@/features/places/PlaceRows';
import { translateError } from '@/locales/translateError';
import type { PlaceSuggestions } from '@/types/booking';

interface SuggestionListProps {
  suggestions: PlaceSuggestions;
  isDisabled: boolean;
  onChoose: (place: DescribedPlace) => void;
}

export function SuggestionList({ suggestions, ...rowProps }: SuggestionListProps): ReactElement {
  const { t } = useTranslation();
  if (suggestions.status === 'loading') return <SkeletonList />;
  if (suggestions.status === 'failed') {
    const message = suggestions.rateLimitError && translateError(t, suggestions.rateLimitError);
    return (
      <ErrorState
        isCompact
        title={t('places.search.errorTitle')}
        message={message}
        onRetry={suggestions.retry}
      />
    );
  }
  if (suggestions.places.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="search"
        title={t('places.search.emptyTitle')}
        message={t('places.search.emptyMessage')}
      />
    );
  }

  return (
    <>
      <PlaceRows
        {...rowProps}
        places={suggestions.places}
        icon="location-outline"
        testID="place-suggestions"
      />
      <Text variant="caption" tone="muted" testID="place-credits">
        {suggestions.credits.join('\n')}
      </Text>
    </>
  );
}
