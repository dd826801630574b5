import type { ReactElement } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import type { ThemeSetting } from '../../services/deviceStorage';
import { ChoiceChips, type ChoiceOption } from '../ChoiceChips';
import { ListRow } from '../ListRow';

const THEME_OPTIONS: readonly ChoiceOption<ThemeSetting>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeRow(): ReactElement {
  const { setting, changeSetting } = useAppearance();
  return (
    <ListRow
      icon="palette"
      title="Theme"
      subtitle="On this device"
      footer={
        <ChoiceChips
          label="Theme"
          options={THEME_OPTIONS}
          value={setting}
          onChange={changeSetting}
        />
      }
    />
  );
}
