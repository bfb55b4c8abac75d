import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shrinks to what the keyboard leaves. The room that a dock keeps for the home bar goes under it. */
export const AboveKeyboard = ({ aboveTabs, ...props }: ViewProps & { aboveTabs?: boolean }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={aboveTabs ? 0 : -bottom}
      {...props}
    />
  );
};
