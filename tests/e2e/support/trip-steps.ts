import type { Order, Stop } from '@kilopost/domain';
import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { fetchOrderPage, signIn, type ApiCaller } from '../../../dev/api-client';
import { DRIVER_LOGIN } from '../../../dev/seed/test-logins';
import type { Phone } from './phone';

/** Returns the server's current copy of an order of the seed's first driver. */
export async function fetchSeededOrder(api: ApiCaller, customerName: string): Promise<Order> {
  const { orders } = await fetchOrderPage(await signIn(api, DRIVER_LOGIN));
  const order = orders.find(candidate => candidate.customerName === customerName);
  if (!order) throw new Error(`no seeded order has the customerName "${customerName}"`);
  return order;
}

/** What a driver does on a trip. A step that starts on the Stop screen also ends there. */
export class TripSteps {
  constructor(
    private readonly phone: Phone,
    private readonly t: TFunction,
  ) {}

  /** The order must be in the open tab. */
  async openOrder({ code }: Pick<Order, 'code'>): Promise<void> {
    await this.phone.pressButton(new RegExp(`^${code}`));
  }

  async acceptOrder(): Promise<void> {
    await this.phone.pressButton(this.t('orders.accept'));
  }

  /** From Order detail to the leg's first stop. */
  async startLeg(legNumber: number): Promise<void> {
    await this.phone.pressButton(this.t('orders.startLeg', { legNumber }));
  }

  async openNextStop(): Promise<void> {
    await this.phone.pressButton(this.t('orders.goToNextStop'));
  }

  async openTask(task: 'checkIn' | 'photos' | 'signature'): Promise<void> {
    // The list of missing requirements, further down, can start with the same word.
    const buttons = this.phone.getButton(new RegExp(`^${this.t(`stops.${task}.title`)}`));
    await buttons.first().click();
  }

  async checkInAtStop(): Promise<void> {
    await this.openTask('checkIn');
    await this.phone.pressButton(this.t('common.done'));
  }

  /** The phone's position setting must be `far_from_stop`. */
  async checkInOutOfRange(note: string): Promise<void> {
    await this.openTask('checkIn');
    await this.phone.fillField(this.t('stops.checkIn.note'), note);
    await this.phone.pressButton(this.t('stops.checkIn.saveOutOfRange'));
    await this.phone.pressButton(this.t('common.done'));
  }

  async takePhotos(photoCount: number): Promise<void> {
    await this.openTask('photos');
    for (let index = 0; index < photoCount; index++) {
      await this.phone.pressButton(this.t('camera.takePhoto'));
      await this.phone.pressButton(this.t('camera.save'));
    }
    await this.phone.pressButton(this.t('common.done'));
  }

  async collectSignature(recipientName = 'Trần Thị Bích', quantity = '22'): Promise<void> {
    await this.openTask('signature');
    await this.phone.fillField(this.t('stops.signature.recipientName'), recipientName);
    await this.phone.fillField(this.t('stops.signature.quantity'), quantity);
    await this.phone.drawSignature();
    await this.phone.pressButton(this.t('stops.signature.save'));
    await expect(this.phone.getButton(this.t('stops.completion.complete'))).toBeVisible();
  }

  /** From the Stop screen to Order detail. */
  async confirmCompletion(): Promise<void> {
    await this.phone.pressButton(this.t('stops.completion.complete'));
    await this.phone.pressButton(this.t('stops.completion.confirm'));
    await expect(this.phone.getByText(this.t('orders.map'))).toBeVisible();
  }

  /** Checks in, adds the required evidence and completes the stop. Ends on Order detail. */
  async completeStop(stop: Pick<Stop, 'minPhotos' | 'signatureRequired'>): Promise<void> {
    await this.checkInAtStop();
    await this.takePhotos(stop.minPhotos);
    if (stop.signatureRequired) await this.collectSignature();
    await this.confirmCompletion();
  }
}
