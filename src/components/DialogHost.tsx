import noop from 'lodash/noop';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const DialogCountContext =
  createContext<Dispatch<SetStateAction<number>>>(noop);

/** Hides the screens from TalkBack while the caller is mounted. Paper does so only on iOS. */
export const useHiddenBackground = () => {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, [setDialogCount]);
};

interface Props {
  children: ReactNode;
}

/** Renders each `AppDialog` above `children`. */
export const DialogHost = ({children}: Props) => {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={
            dialogCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
};

const styles = StyleSheet.create({
  screens: {flex: 1},
});
