import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { buildStrokes } from '../../test-utils/builders';
import { readPdf } from './readPdf';

/** Operates the preview as a user does: by role, German label and touch. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Opens the app, optionally with the input of `insertRecords`. */
  async open(records) {
    if (records) {
      await this.page.goto('/preview/config.json');
      await this.callPreviewState('queueCommand', 'loadRecords', records);
    }
    await this.page.goto('/?frameless');
    await this.getButton('Neuer Stundenzettel').waitFor({ timeout: 400_000 });
  }

  callPreviewState(functionName, ...parameters) {
    return this.page.evaluate(
      `import('/previewState.js').then(state => state.${functionName}(...${JSON.stringify(parameters)}))`,
    );
  }

  setSwitch(switchName, isOn) {
    return this.callPreviewState('setSwitch', switchName, isOn);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.getByRole('textbox', name).last();
  }

  /** Ignores the screens below the top one and behind an overlay. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .first();
  }

  async tapButtons(...names) {
    for (const name of names) {
      await this.getButton(name).last().tap();
      await this.waitUntilStable();
    }
  }

  async selectOption(name) {
    await this.getByRole('radio', name).tap();
    await this.waitUntilStable();
  }

  /** Waits until the page has not changed for three frames, as at the end of an animation. */
  waitUntilStable() {
    return this.page.evaluate(async () => {
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => (stableFrameCount = 0));
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      while (stableFrameCount++ < 3) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    });
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.getField(label).fill(text);
    }
  }

  async advanceToStep(stepNumber) {
    const progressText = await this.getText(/^Schritt \d von 5$/).innerText();
    for (
      let step = Number(/\d/.exec(progressText)) + 1;
      step <= stepNumber;
      step++
    ) {
      await this.tapButtons('Weiter');
      await expect(this.getText(`Schritt ${step} von 5`)).toBeVisible();
    }
  }

  async finishWizard() {
    await this.advanceToStep(5);
    await this.tapButtons('Fertig');
  }

  /** Sends real touch events. Each frame lists the touching fingers as `{ id, x, y }`. */
  async sendTouchFrames(frames) {
    const session = await this.page.context().newCDPSession(this.page);
    let previousPoints = [];
    for (const touchPoints of [...frames, []]) {
      if (touchPoints.length === 0) {
        // A finger that lifts at speed starts a fling, and Chromium drops the tap that ends it.
        await this.page.waitForTimeout(150);
      }
      const liftedPoints = previousPoints.filter(
        ({ id }) => !touchPoints.some(point => point.id === id),
      );
      const type =
        touchPoints.length > previousPoints.length ? 'touchStart' : 'touchMove';
      await session.send(
        'Input.dispatchTouchEvent',
        liftedPoints.length > 0
          ? { type: 'touchEnd', touchPoints: liftedPoints }
          : { type, touchPoints },
      );
      previousPoints = touchPoints;
    }
    await session.detach();
  }

  async dragFinger(from, to) {
    const frames = [0, 0.2, 0.4, 0.6, 0.8, 0.98, 1].map(fraction => [
      {
        id: 0,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      },
    ]);
    await this.sendTouchFrames(frames);
    await this.waitUntilStable();
  }

  /** Returns the points of a looping stroke on the loaded signature pad. */
  async getSignaturePoints(pointCount) {
    const canvas = this.page
      .frameLocator('[title="Zeichenfläche"]')
      .locator('canvas[width]');
    const { x, y } = await canvas.boundingBox();
    return buildStrokes(pointCount)[0].map(point => ({
      id: 0,
      x: x + point.x * 0.9,
      y: y + point.y,
    }));
  }

  async drawSignature(pointCount) {
    const points = await this.getSignaturePoints(pointCount);
    await this.sendTouchFrames(points.map(point => [point]));
  }

  async confirmSignature() {
    await this.drawSignature();
    await this.fillFields({ 'Name in Druckbuchstaben': 'Maria Berger' });
    await this.tapButtons('Bestätigen');
  }

  /** Taps `buttonName` and answers the file picker with a path or `{ name, mimeType, buffer }`. */
  async chooseFile(buttonName, file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButtons(buttonName);
    await (await fileChooser).setFiles(file);
  }

  /** Completes the open share dialog and returns the file in the shape that `chooseFile` takes. */
  async saveSharedFile() {
    const downloadEvent = this.page.waitForEvent('download');
    await this.tapButtons(/^(PDF|Datei) speichern$/);
    const download = await downloadEvent;
    return {
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await readFile(await download.path()),
    };
  }

  /** Shares the open timesheet and returns the pages of its PDF. */
  async exportPdf() {
    await this.tapButtons('PDF ansehen und teilen', 'Teilen');
    return readPdf((await this.saveSharedFile()).buffer);
  }
}
