import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppContext } from '@/src/lib/app-context';
import { ListCard } from '@/src/lib/components/card';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { EmptyState } from '@/src/lib/components/empty-state';
import { SectionHeading } from '@/src/lib/components/section-heading';
import { MessageRow } from '@/src/lib/components/suggestions/message-row';
import { useStatusFormatter } from '@/src/lib/components/suggestions/use-status-formatter';
import { useSaveReporter } from '@/src/lib/hooks/use-save-reporter';

export function MessageList(): ReactNode {
  const { t } = useTranslation();
  const { suggestions, suggestionSender } = useAppContext();
  const messages = useStore(suggestions.state, (state) => state.messages);
  const formatStatus = useStatusFormatter();
  const reportSave = useSaveReporter();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const messageToDelete = messages.find(({ id }) => id === selectedId);

  function resendMessage(id: string): void {
    reportSave(suggestions.requeueMessage(id));
    suggestionSender.sendDueMessages();
  }

  if (messages.length === 0) {
    return (
      <EmptyState
        expression="happy"
        icon="message-text-outline"
        title={t('suggestions.emptyTitle')}
        message={t('suggestions.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading>{t('suggestions.yourMessages')}</SectionHeading>
      <ListCard>
        {messages.map((message) => (
          <MessageRow
            key={message.id}
            message={message}
            statusText={formatStatus(message)}
            onResend={() => resendMessage(message.id)}
            onDelete={() => setSelectedId(message.id)}
          />
        ))}
      </ListCard>
      {messageToDelete && (
        <ConfirmDialog
          isOpen
          title={t('suggestions.deleteTitle')}
          message={t(
            messageToDelete.isTextDelivered ? 'suggestions.deleteSent' : 'suggestions.deleteUnsent',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={() => reportSave(suggestions.deleteMessage(messageToDelete.id))}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
