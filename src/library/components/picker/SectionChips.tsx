import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import type { PickerSection } from '../../models/pickerResults';
import { Shelf } from './Shelf';

const chips = [
  { section: 'tracks', label: 'All songs', icon: 'music-note' },
  { section: 'artists', label: 'Artists', icon: 'microphone-variant' },
  { section: 'albums', label: 'Albums', icon: 'album' },
] as const;

interface SectionChipsProps {
  onChange: (section: PickerSection) => void;
  value: PickerSection;
}

/** The ways to browse the Songs tab. */
export function SectionChips({
  onChange,
  value,
}: SectionChipsProps): ReactElement {
  return (
    <Shelf>
      {chips.map(({ section, ...chip }) => (
        <Chip
          key={section}
          {...chip}
          isSelected={section === value}
          onPress={() => onChange(section)}
        />
      ))}
    </Shelf>
  );
}
