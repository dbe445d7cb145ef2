import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../app-text/AppText';
import { Button, type ButtonVariant } from '../button/Button';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
};

type Props = Confirmation & { onAnswer(isConfirmed: boolean): void };

/** An overlay, not a native modal, so that it can follow or cover a sheet on iOS. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'destructive',
  onAnswer,
}: Props) => {
  useAnnouncement(`${title} ${message}`);
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim px-4 py-16">
      <View
        aria-modal
        role="alertdialog"
        aria-label={title}
        className="max-h-full w-full max-w-[400px] gap-4 border-2 border-foreground bg-background p-5"
        onAccessibilityEscape={() => onAnswer(false)}
      >
        <ScrollView contentContainerClassName="gap-2">
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText tone="muted">{message}</AppText>
        </ScrollView>
        <View className="gap-2">
          <Button label={confirmLabel} variant={variant} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel} onPress={() => onAnswer(false)} />
        </View>
      </View>
    </View>
  );
};
