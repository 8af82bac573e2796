import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { TextField } from '@/components/common/TextField';
import { MAX_CATEGORY_LENGTH } from '@/constants/limits';
import { isSameCategory, listCategoryChoices } from '@/domain/category';
import type { TransactionType } from '@/domain/transaction';
import type { TransactionFormValues } from '@/domain/transactionForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGutter } from '@/hooks/useLayout';

interface CategoryFieldProps {
  type: TransactionType;
  recentCategories: string[];
}

/** Chooses or types an optional category. Pressing the selected chip clears it. */
export function CategoryField({ type, recentCategories }: CategoryFieldProps): ReactNode {
  const gutter = useGutter();
  const { field } = useController<TransactionFormValues, 'category'>({ name: 'category' });
  const nameInput = useDisclosure();
  // A category that was stored or typed comes first, so that it is visible without scrolling.
  const [firstCategory, setFirstCategory] = useState(field.value);
  const choices = listCategoryChoices(type, [firstCategory, ...recentCategories]);
  const selectedChoice = choices.find((choice) => isSameCategory(choice, field.value));

  function toggleChoice(choice: string): void {
    field.onChange(choice === selectedChoice && !nameInput.isOpen ? '' : choice);
    nameInput.close();
  }

  function startTyping(): void {
    if (!nameInput.isOpen) field.onChange('');
    nameInput.open();
  }

  function finishTyping(): void {
    setFirstCategory(selectedChoice ?? field.value.trim());
    nameInput.close();
  }

  return (
    <>
      <ChipRow parentPadding={gutter}>
        <Chip
          kind="action"
          icon="add"
          label="Category"
          accessibilityLabel="New category"
          onPress={startTyping}
        />
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={choice}
            isSelected={choice === selectedChoice}
            onPress={() => toggleChoice(choice)}
          />
        ))}
      </ChipRow>
      {nameInput.isOpen && (
        <TextField
          label="Category"
          value={field.value}
          onChangeText={field.onChange}
          maxLength={MAX_CATEGORY_LENGTH}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={finishTyping}
        />
      )}
    </>
  );
}
