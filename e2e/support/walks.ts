import path from 'node:path';
import type { Phone } from './phone';

export const SAMPLE_PHOTO_PATHS = ['life', 'aitzgorri'].map(name =>
  path.join(__dirname, `../../server/dev/data/photos/${name}.jpg`),
);

export async function openMyWalks(phone: Phone) {
  await phone.openTab('Profile');
  await phone.pressButton(/My walks/);
}

/** Answers the four questions that a route needs. */
export async function chooseAttributes({ page }: Phone) {
  const answers = {
    'Buggy-friendly': 'Yes',
    'Step-free': 'Yes',
    Surface: 'Paved',
    Difficulty: 'Easy',
  };
  for (const [question, answer] of Object.entries(answers)) {
    await page
      .getByRole('radiogroup', { name: question })
      .getByRole('radio', { name: answer })
      .click();
  }
}

export async function toggleSwitch({ page }: Phone, name: string) {
  await page.getByRole('switch', { name }).click();
}

/** Presses Save on Save walk, and ends on Walk detail. */
export async function saveWalkAs(phone: Phone, title: string) {
  await phone.fillField('Title', title);
  await phone.pressButton('Save');
  await phone.getButton('Walk options').waitFor();
}

export async function addPhotos(phone: Phone, filePaths: string[]) {
  await phone.pressButton('Add photos');
  await phone.pickFiles(() => phone.pressButton('Choose from library'), filePaths);
  await phone.getButton(`Remove photo ${filePaths.length}`).waitFor();
}

/** Drags a crop handle to `ratio` of the way along its slider. */
export async function dragCropHandle({ page }: Phone, name: 'start' | 'end', ratio: number) {
  const slider = page.getByRole('slider', { name: `Walk ${name}` });
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.move(name === 'start' ? x + 2 : x + width - 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * ratio, y + height / 2, { steps: 4 });
  await page.mouse.up();
}
