import { Pressable, View } from 'react-native';
import { AppText } from '../app-text/AppText';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Classes for each option, such as a basis that sets the number of columns. */
  optionClassName?: string;
  onChange(value: NoInfer<Value>): void;
};

/** One choice among a few. The chosen option is inverted. */
export const OptionGroup = <Value extends string>({
  label,
  options,
  value,
  optionClassName = '',
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          className={`min-h-12 min-w-12 grow items-center justify-center border-2 px-0.5 active:opacity-60 ${isSelected ? 'border-foreground bg-foreground' : 'border-outline'} ${optionClassName}`}
          onPress={() => onChange(option.value)}
        >
          <AppText
            variant="caption"
            tone={isSelected ? 'background' : 'foreground'}
            maxFontSizeMultiplier={1.4}
            className="text-center uppercase"
          >
            {option.label}
          </AppText>
        </Pressable>
      );
    })}
  </View>
);
