import type { Phone } from './phone';

export function scrollToText(phone: Phone, text: string, block: ScrollLogicalPosition = 'center') {
  return phone
    .getText(text)
    .first()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}
