import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { sizes } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import type { SelectOption } from '../../types/select-option';
import { Touchable } from '../buttons/Touchable';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A sheet for choosing one of a few options. It closes after the choice. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const colors = useColors();

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <ListGroup>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <ListRow
                title={option.label}
                titleVariant={isSelected ? 'bodyStrong' : 'body'}
                subtitle={option.description}
                icon={option.icon}
                trailing={
                  isSelected && <CircleCheck size={sizes.iconLarge} color={colors.primaryText} />
                }
              />
            </Touchable>
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
