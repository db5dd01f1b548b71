/** The button whose accessible name is `name`, or matches it if `name` is a RegExp. */
export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const passAdultCheck = async page => {
  const question = await page.getByText(/What is \d+ × \d+/).textContent();
  const [firstFactor, secondFactor] = question.match(/\d+/g);
  await page.getByLabel('Your answer').fill(String(firstFactor * secondFactor));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Continue' })
    .click();
};

/** A book's tile in the Library. Its name continues with the status and the date. */
export const getBookTile = (page, { title }) =>
  page.getByRole('button', { name: `${title},` });
