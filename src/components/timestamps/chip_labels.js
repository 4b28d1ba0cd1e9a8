import {formatTimestamp} from '../../utils/timestamps';

export function getTagName(tag, t) {
  return {
    important: t('timestamps.important'),
    question: t('timestamps.question'),
    exam: t('timestamps.exam'),
  }[tag];
}

// The label and tag of a chip after leadingText, for screen readers.
export function describeChip(leadingText, {label, tag}, t) {
  return [leadingText, label, tag && getTagName(tag, t)]
    .filter(Boolean)
    .join(', ');
}

export function getChipAccessibilityLabel(payload, t) {
  const time = formatTimestamp(payload.seconds);
  return describeChip(t('timestamps.playFrom', {time}), payload, t);
}
