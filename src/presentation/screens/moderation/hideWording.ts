import { REPORT_TARGET_NOUNS, type ContentType } from '../../../domain/report';

/** Content under review is already hidden, and the manager makes that final. */
export function getHideLabel(isHidden: boolean): string {
  return isHidden ? 'Keep hidden' : 'Hide';
}

export function getHideConfirmation(contentType: ContentType, isHidden: boolean) {
  const noun = REPORT_TARGET_NOUNS[contentType];
  return {
    title: isHidden ? `Keep this ${noun} hidden?` : `Hide this ${noun}?`,
    message: "Neighbors won't see it. Its author will see that management removed it.",
    confirmLabel: 'Hide from neighbors',
    isDestructive: true,
  };
}
