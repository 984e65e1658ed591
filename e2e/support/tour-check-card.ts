import { cardFiles, LIST_FORMS, MAKERS } from '../../testing/cards';

/** From the slate of a day with no takes, and back to it. */
export async function tourCheckCard(app, visit) {
  const paste = (maker, numbers) =>
    app.fill({ 'Files on the card': LIST_FORMS.names(cardFiles(MAKERS[maker], 1, numbers)) });
  await app.edit('file', { Prefix: 'A_0001C', Number: '1', Digits: '3' });
  await app.tap('Bad', 'Good', 'Skip file', 'Circle', 'Next shot', 'Good', 'Good', 'Day menu', 'Check card');
  await visit('check card');
  await paste('gopro', [118, 119]);
  await visit('which card');
  await paste('arri', [1, 2, 3, 4, 5]);
  await app.tap('Find the take with no file');
  await visit('take with no file');
  await app.tap('Done');
  await paste('arri', [1, 2, 3, 4, 5, 6, 7]);
  await visit('card findings');
  await app.tap('Find the stray roll');
  await app.page.getByRole('checkbox', { name: 'A_0001C002' }).click();
  await visit('stray roll');
  await app.tap('Done');
  await app.shown('shift-preview').scrollIntoViewIfNeeded();
  await visit('card repairs');
  await app.tap('Add a take for one', 'A_0001C002');
  await visit('added take');
  await app.tap('Save', 'Apply');
  await app.button('Good').waitFor();
}
