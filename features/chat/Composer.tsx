import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { TextField } from '@/components/ui/TextField';
import type { Role } from '@/domain/account/user';
import {
  MAX_MESSAGE_LENGTH,
  QUICK_REPLY_KEYS,
  type NewMessage,
  type QuickReplyKey,
} from '@/domain/chat/message';
import { useStyles } from '@/features/chat/chat.styles';

const DRAFT_SAVE_DELAY_MS = 400;
/** The counter appears when this many characters are left. */
const COUNTER_THRESHOLD = 50;
const DOUBLE_TAP_INTERVAL_MS = 500;

interface ComposerProps {
  role: Role;
  initialDraft: string;
  onDraftChange: (draft: string) => void;
  onSend: (content: Pick<NewMessage, 'text' | 'quickReplyKey'>) => void;
}

export function Composer({ role, initialDraft, onDraftChange, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState(initialDraft);
  const saveDraft = useDebouncedCallback(onDraftChange, DRAFT_SAVE_DELAY_MS);
  const startCooldown = useDebouncedCallback(() => undefined, DOUBLE_TAP_INTERVAL_MS);
  const text = draft.trim();
  const remainingCount = MAX_MESSAGE_LENGTH - text.length;
  const canSend = text !== '' && remainingCount >= 0;

  useEffect(() => () => saveDraft.flush(), [saveDraft]);

  function changeDraft(newDraft: string): void {
    setDraft(newDraft);
    saveDraft(newDraft);
  }

  function sendDraft(): void {
    startCooldown();
    onSend({ text });
    changeDraft('');
    saveDraft.flush();
  }

  /** Ignores the second tap of a double tap. After a draft of several lines, a chip takes the position of Send. */
  function sendQuickReply(quickReplyKey: QuickReplyKey, label: string): void {
    if (startCooldown.isPending()) return;
    startCooldown();
    onSend({ text: label, quickReplyKey });
  }

  return (
    <>
      {draft === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.quickReplies}
          contentContainerStyle={styles.quickRepliesContent}
        >
          {QUICK_REPLY_KEYS[role].map((quickReplyKey: QuickReplyKey) => {
            const label = t(`chat.quickReplies.${quickReplyKey}`);
            return (
              <Chip key={quickReplyKey} label={label} onPress={() => sendQuickReply(quickReplyKey, label)} />
            );
          })}
        </ScrollView>
      )}
      <View style={styles.inputRow}>
        <TextField
          isLabelHidden
          multiline
          label={t('chat.inputLabel')}
          placeholder={t('chat.inputPlaceholder')}
          value={draft}
          onChangeText={changeDraft}
          hint={
            remainingCount <= COUNTER_THRESHOLD ? t('chat.remainingLength', { remainingCount }) : undefined
          }
          error={
            remainingCount < 0
              ? t('chat.tooLong', { maxLength: MAX_MESSAGE_LENGTH, excessCount: -remainingCount })
              : undefined
          }
          style={layoutStyles.fill}
        />
        <IconButton
          icon="send"
          variant="filled"
          accessibilityLabel={t('chat.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}
