import { useState } from 'react';
import { OptionSheet } from '../sheets/OptionSheet';
import { Chip } from './Chip';

/** A chip that chooses one of options in Sheet. The first option filters nothing out. */
export function FilterChip({ title, options, value, onChange, Sheet = OptionSheet }) {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== options[0].value;
  const optionLabel = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        hasMenu
        label={isActive ? optionLabel : title}
        aria-label={`${title}: ${optionLabel}`}
        isSelected={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
