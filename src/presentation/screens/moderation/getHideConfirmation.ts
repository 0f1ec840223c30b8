import { REPORT_TARGET_NOUNS, type ContentType } from '../../../domain/report';

export function getHideConfirmation(contentType: ContentType) {
  return {
    title: `Hide this ${REPORT_TARGET_NOUNS[contentType]}?`,
    message: "Neighbors won't see it. Its author will see that management removed it.",
    confirmLabel: 'Hide from neighbors',
    isDestructive: true,
  };
}
