import {type Page, test} from '@playwright/test';
import {MILESTONES} from '../../src/domain/milestones/milestones';
import {captureScreenshot} from '../browser/captureScreenshot';
import {answerDatePicker, openApp, type OpenOptions} from '../browser/openApp';
import {pickMilestonePhoto} from '../browser/pickMilestonePhoto';
import {buildBaby, buildMilestoneProgress} from '../factories';

const allProgress = MILESTONES.map(({id}) => buildMilestoneProgress({milestoneId: id}));

async function openMilestones(page: Page, options?: OpenOptions) {
  await openApp(page, options);
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: /^Milestones/}).click();
  await page.getByRole('heading', {name: /first year/}).waitFor();
}

test('marking a milestone', async ({page}) => {
  await openMilestones(page, {state: {milestones: allProgress.slice(0, 3)}});
  await captureScreenshot(page, 'milestones-list');

  await page.getByRole('button', {name: 'Mark as reached'}).click();
  await captureScreenshot(page, 'milestones-editor');

  await pickMilestonePhoto(page);
  await page.getByRole('textbox', {name: 'Note'}).fill('Looked all round the kitchen');
  await page.getByRole('dialog').getByRole('button', {name: 'Mark as reached'}).click();
  await page.getByText('Milestone saved').waitFor();
  await captureScreenshot(page, 'milestones-list-next-locked');

  await page.getByText('Milestone saved').waitFor({state: 'hidden'});
  await page.getByRole('button', {name: /Holds head steady/}).click();
  await captureScreenshot(page, 'milestones-editor-saved');

  await page.getByRole('button', {name: 'Unmark milestone'}).click();
  await captureScreenshot(page, 'milestones-editor-unmark');
});

test('editor errors for a preterm baby with a long name', async ({page}) => {
  await openMilestones(page, {
    state: {babies: [buildBaby({name: 'Maximiliana Josephine', dueDate: '2026-12-20'})]},
    controls: {photoPicker: 'permission denied'},
  });
  await captureScreenshot(page, 'milestones-list-empty');

  await page.getByRole('button', {name: 'Mark as reached'}).click();
  await page.getByRole('button', {name: /^Reached on/}).click();
  await answerDatePicker(page, '2026-10-01');
  await page.getByRole('button', {name: 'Take a photo'}).click();
  await captureScreenshot(page, 'milestones-editor-errors');
});

test('a complete year without Premium, with a missing photo', async ({page}) => {
  const milestones = allProgress.map(progress =>
    progress.milestoneId === 'laughs'
      ? {...progress, note: 'The dog sneezed', photoUri: 'missing.jpg'}
      : progress,
  );
  await openMilestones(page, {state: {milestones}});
  await captureScreenshot(page, 'milestones-list-complete');

  await page.getByRole('button', {name: /Laughs out loud/}).click();
  await captureScreenshot(page, 'milestones-editor-read-only');
});
