import { expect } from '@playwright/test';
import { findSegment } from './database.mjs';

const TUESDAY = '2027-01-12';
const BAY_STROKE_WIDTH = 5;
const SELECTED_STROKE_WIDTH = 8;

/** Drives the preview as a driver would. */
export class AppPage {
  constructor(page, pool) {
    this.page = page;
    this.pool = pool;
  }

  /** Opens the app. `time` is `HH:MM` on a Tuesday in GMT, or a full ISO time. A null `position` denies location. */
  async launch({ time = '14:20', position = null, notificationPermission } = {}) {
    const context = this.page.context();
    await context.grantPermissions(position ? ['geolocation'] : []);
    await context.setGeolocation(
      position && { latitude: position.lat, longitude: position.lng, accuracy: position.accuracy },
    );
    if (notificationPermission) {
      await this.page.addInitScript(
        (status) => sessionStorage.setItem('notification-permission', status),
        notificationPermission,
      );
    }
    await this.page.clock.install({ time: time.includes('T') ? time : `${TUESDAY}T${time}:00Z` });
    await this.page.goto(process.env.STACK_URL);
  }

  /** Opens the app with the device on a segment that matches `pattern`, and returns the segment. */
  async launchAt(pattern, options) {
    const segment = await findSegment(this.pool, pattern);
    await this.launch({ ...options, position: segment });
    await this.waitForRules();
    return segment;
  }

  async openSheet(pattern, options) {
    const segment = await this.launchAt(pattern, options);
    await this.tapDevicePosition();
    return segment;
  }

  async parkAt(pattern, options) {
    const segment = await this.openSheet(pattern, options);
    await this.pressButton('I parked here');
    await this.expectText('Walk back to my car');
    return segment;
  }

  /** Waits until the camera has centred on the device and that area has loaded. */
  async waitForRules() {
    const { width, height } = this.page.viewportSize();
    await expect(async () => {
      const dot = await this.page.getByLabel('You are here').boundingBox();
      expect(Math.abs(dot.x + dot.width / 2 - width / 2)).toBeLessThan(2);
      expect(Math.abs(dot.y - height / 2)).toBeLessThan(20);
    }).toPass();
    await expect(this.getText('Loading parking rules…')).toBeHidden();
  }

  async tapDevicePosition() {
    await this.waitForRules();
    const dot = await this.page.getByLabel('You are here').boundingBox();
    await this.page.mouse.click(dot.x + dot.width / 2, dot.y + dot.height / 2);
    await this.waitForSheet();
  }

  // Clicking in a sheet that is still off screen would make the browser scroll its container.
  waitForSheet() {
    return expect(this.page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  }

  async openPlanner() {
    await this.pressButton(/^Plan a stay/);
    await this.waitForSheet();
  }

  async openNearby() {
    await this.pressButton('Nearby parking');
    await this.waitForSheet();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getBays(strokeColour) {
    return this.page
      .getByTestId('parking-map')
      .locator(`path[stroke="${strokeColour}"][stroke-width="${BAY_STROKE_WIDTH}"]`);
  }

  getSelectedLine() {
    return this.page.getByTestId('parking-map').locator(`path[stroke-width="${SELECTED_STROKE_WIDTH}"]`);
  }

  expectText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  pressButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }

  chooseOption(name, groupName) {
    const scope = groupName ? this.page.getByRole('radiogroup', { name: groupName }) : this.page;
    return scope.getByRole('radio', { name, exact: true }).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  toggleSwitch(name) {
    return this.page.getByRole('switch', { name }).click();
  }

  async searchFor(query) {
    await this.pressButton(/^Search\./);
    await this.page.getByRole('searchbox').fill(query);
  }

  async fillReport(note) {
    await this.pressButton('Report a problem');
    await this.chooseOption('Wrong hours');
    await this.page.getByRole('textbox', { name: 'Note' }).fill(note);
  }

  async sendReport(note) {
    await this.fillReport(note);
    await this.pressButton('Send report');
  }

  async addPermit({ borough_id: boroughId, zone_code: zoneCode }) {
    await this.openTab('Settings');
    await this.pressButton(/^My permits/);
    await this.pressButton(/^Add a resident permit/);
    await this.pressButton(new RegExp(`^${boroughId}`, 'i'));
    await this.pressButton(zoneCode);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  readReminder() {
    return this.page.evaluate(() => JSON.parse(sessionStorage.getItem('scheduled-reminder')));
  }
}
