import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> extends ModalSheetProps {
  options: readonly SheetOption<Value>[];
  /** Leave undefined for a menu of actions. */
  selectedValue?: Value;
  onSelect(value: Value): void;
}

/** A menu or a single choice. It closes when the user presses an option. */
export function OptionSheet<Value extends string | null>(props: OptionSheetProps<Value>) {
  const { options, selectedValue, onSelect, ...sheetProps } = props;

  function selectValue(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <ModalSheet {...sheetProps}>
      <Card hasDividers>
        {options.map(({ value, label, description, icon, isDestructive }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            icon={icon}
            trailing={null}
            isDestructive={isDestructive}
            isSelected={selectedValue === undefined ? undefined : value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </Card>
    </ModalSheet>
  );
}
