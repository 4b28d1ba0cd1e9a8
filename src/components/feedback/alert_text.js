import {AppText} from '../controls/app_text';
import {useVoiceOverAnnouncement} from '../hooks/use_voice_over_announcement';

// Screen readers speak message when it appears or changes.
export function AlertText({message, ...textProps}) {
  useVoiceOverAnnouncement(message);
  return (
    <AppText role="alert" aria-live="polite" variant="detail" {...textProps}>
      {message}
    </AppText>
  );
}
