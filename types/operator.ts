import type { FieldValues } from 'react-hook-form';

import type { DisputeOutcome } from '@/domain/operator/rideActions';
import type { FormModel } from '@/types/form';

export interface QueryModel<Data> {
  data: Data | undefined;
  /** Why the latest request failed. `data` then holds the last good result, if there is one. */
  errorMessage: string | undefined;
  isFetching: boolean;
  onRetry: () => void;
}

export interface ActionDialogModel<Values extends FieldValues> extends FormModel<Values> {
  isVisible: boolean;
  onOpen: () => void;
  onClose: () => void;
}

export interface ListFilterModel<Filter extends string> {
  filter: Filter;
  onFilterChange: (filter: Filter) => void;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

/** One form serves every action on a ride; each action shows the fields that it needs. */
export interface RideActionValues {
  reason: string;
  amountText: string;
  outcome: DisputeOutcome | null;
}

export interface PayoutValues {
  amountText: string;
  reference: string;
}
