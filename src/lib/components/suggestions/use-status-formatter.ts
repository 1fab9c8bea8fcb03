import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/src/lib/app-context';
import { joinDetails } from '@/src/lib/i18n';
import { getRemainingDelayMs, type SuggestionMessage } from '@/src/lib/suggestions/message';

const CLOCK_INTERVAL_MS = 5000;
const MINUTE_MS = 60_000;

/** Returns a function that formats, for example, "Queued · next try in 5 min". */
export function useStatusFormatter(): (message: SuggestionMessage) => string {
  const { t } = useTranslation();
  const { connection, suggestions } = useAppContext();
  const [isOffline, setIsOffline] = useState(false);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    void connection.isOffline().then(setIsOffline);
    return connection.subscribe(setIsOffline);
  }, [connection]);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    // `now` must never precede the failure time of a message.
    const unsubscribe = suggestions.state.subscribe((state, previousState) => {
      if (state.messages !== previousState.messages) {
        setNow(Date.now());
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [suggestions]);

  function formatNextAttempt(message: SuggestionMessage): string | null {
    if (isOffline) {
      return t('suggestions.waitingForConnection');
    }
    const minutes = Math.ceil(getRemainingDelayMs(message, now) / MINUTE_MS);
    return minutes > 0 ? t('suggestions.nextAttempt', { minutes }) : null;
  }

  return (message) =>
    joinDetails([
      t(`suggestions.statuses.${message.status}`),
      message.status === 'queued' && formatNextAttempt(message),
      message.isTextDelivered && message.screenshotId && t('suggestions.screenshotPending'),
      message.isScreenshotRejected && t('suggestions.screenshotRejected'),
    ]);
}
