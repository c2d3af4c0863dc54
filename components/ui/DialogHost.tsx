import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetDialogCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders Dialogs above `children`. Later siblings of the host, such as the offer card, cover the Dialogs. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);

  // collapsable={false} keeps both native views, so aria-modal and aria-hidden apply to this subtree only.
  return (
    <SetDialogCountContext value={setDialogCount}>
      <View collapsable={false} style={styles.fill}>
        <PortalProvider>
          <View collapsable={false} aria-hidden={dialogCount > 0} style={styles.fill}>
            {children}
          </View>
        </PortalProvider>
      </View>
    </SetDialogCountContext>
  );
}

/** Hides the DialogHost's children from screen readers while the calling component is mounted. */
export function useHiddenBackground(): void {
  const setDialogCount = use(SetDialogCountContext);

  useEffect(() => {
    setDialogCount?.((count) => count + 1);
    return () => setDialogCount?.((count) => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
