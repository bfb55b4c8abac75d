import { Fragment, useEffect, useId, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useBackButton } from '@/components/app/hooks';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { Button } from './Button';
import { Dock } from './Dock';
import { SheetTitle } from './SheetTitle';
import { Text } from './Text';
import { LAYOUT, usePalette } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  actions?: ReactNode;
  onClose(): void;
}

const useLifted = create<Record<string, ReactNode>>(() => ({}));

/**
 * Mounts its children over the whole app. It is not a native modal, because iOS will not present
 * the share sheet or the picker while one of those is closing.
 */
export function OverAll({ children }: { children: ReactNode }) {
  const id = useId();
  useEffect(() => useLifted.setState({ [id]: children }), [id, children]);
  useEffect(() => () => useLifted.setState(({ [id]: _, ...rest }) => rest, true), [id]);
  return null;
}

export function DialogHost({ children }: { children: ReactNode }) {
  const lifted = Object.entries(useLifted());
  return (
    <>
      <View
        style={LAYOUT.fill}
        collapsable={false}
        importantForAccessibility={lifted.length > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {lifted.map(([id, dialog]) => (
        <Fragment key={id}>{dialog}</Fragment>
      ))}
    </>
  );
}

/** A sheet that has to be answered. The component that holds its state goes inside `OverAll`. */
export function Dialog({ children, actions, ...heading }: Props) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  useBackButton(true, heading.onClose);
  return (
    <AboveKeyboard
      role="dialog"
      aria-modal
      aria-label={`${heading.title} sheet`}
      style={[styles.cover, { backgroundColor: palette.scrim }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={Keyboard.dismiss}
        style={{ flex: 1, minHeight: top + SPACE.xl }}
      />
      <View style={[styles.sheet, { backgroundColor: palette.page }]}>
        <SheetTitle {...heading} />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
      <Dock>{actions}</Dock>
    </AboveKeyboard>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  /** The label of the button that does it. */
  confirm: string;
  cancel?: string;
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something that cannot be undone. */
export const Confirm = ({
  title,
  message,
  confirm,
  cancel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmProps) => (
  <OverAll>
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={cancel} onPress={onClose} />
          <Button
            kind="danger"
            label={confirm}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </>
      }
    >
      <Text tone="softInk">{message}</Text>
    </Dialog>
  </OverAll>
);

export const ConfirmDiscard = (props: Pick<ConfirmProps, 'onConfirm' | 'onClose'>) => (
  <Confirm
    title="Discard your changes?"
    message="What you entered here has not been saved."
    confirm="Discard changes"
    cancel="Keep editing"
    {...props}
  />
);

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACE.md,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
