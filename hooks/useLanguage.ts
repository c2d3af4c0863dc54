import type { Language } from '@/domain/account/user';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { languageChosen, selectLanguage } from '@/store/slices/deviceSlice';

export function useLanguage(): { language: Language; onChoose: (language: Language) => void } {
  const dispatch = useAppDispatch();
  return {
    language: useAppSelector(selectLanguage),
    onChoose: (language) => void dispatch(languageChosen(language)),
  };
}
