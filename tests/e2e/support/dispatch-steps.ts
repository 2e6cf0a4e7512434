import type { TFunction } from 'i18next';
import type { Phone } from './phone';

/** In the Order editor. */
export async function chooseDriver(phone: Phone, t: TFunction, fullName: string): Promise<void> {
  await phone.pressButton(new RegExp(`^${t('dispatch.editor.driver')}, `));
  await phone.page.getByRole('radio', { name: fullName }).click();
}

/** In the Order editor: adds a stop to the first leg from the company's earlier stops. */
export async function addEarlierStop(phone: Phone, t: TFunction, name: string): Promise<void> {
  await phone.pressButton(t('dispatch.editor.addStopToLeg', { legNumber: 1 }));
  await phone.pressButton(new RegExp(`^${name}`));
}
