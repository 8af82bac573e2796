import { listCategoryChoices } from './category';

describe('listCategoryChoices', () => {
  test('lists own categories before the common ones', () => {
    const choices = listCategoryChoices('expense', ['Coffee', 'Books']);
    expect(choices.slice(0, 3)).toEqual(['Coffee', 'Books', 'Hosting']);
  });

  test('replaces a common category with the own spelling', () => {
    const choices = listCategoryChoices('expense', ['HOSTING']);
    expect(choices.filter((choice) => /hosting/i.test(choice))).toEqual(['HOSTING']);
  });

  test('omits the blank category', () => {
    expect(listCategoryChoices('income', [''])).not.toContain('');
  });
});
