import {Switch} from 'react-native';
import {useColors} from '../../styles/theme';
import {ListRow} from './ListRow';

interface ToggleRowProps {
  title: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export const ToggleRow = ({title, hint, isOn, onChange}: ToggleRowProps) => {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      hint={hint}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{false: colors.outline, true: colors.accent}}
        />
      }
    />
  );
};
