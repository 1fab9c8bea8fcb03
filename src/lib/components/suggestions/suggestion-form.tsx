import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useAppContext } from '@/src/lib/app-context';
import { Button } from '@/src/lib/components/button';
import { ListCard } from '@/src/lib/components/card';
import { SegmentedControl } from '@/src/lib/components/segmented-control';
import { BodyField } from '@/src/lib/components/suggestions/body-field';
import { DeviceInfoOption } from '@/src/lib/components/suggestions/device-info-option';
import { ScreenshotOption } from '@/src/lib/components/suggestions/screenshot-option';
import type { SubmitError } from '@/src/lib/storage/suggestion-store';
import {
  CATEGORIES,
  findBodyError,
  getBodyLength,
  type SuggestionDraft,
} from '@/src/lib/suggestions/message';
import { showToast } from '@/src/lib/toast';

/** Edits the stored draft, so that leaving the screen or the app loses nothing. */
export function SuggestionForm(): ReactNode {
  const { t, i18n } = useTranslation();
  const { suggestions, suggestionSender, screenshots, deviceDescription } = useAppContext();
  const draft = useStore(suggestions.state, (state) => state.draft);
  const [error, setError] = useState<SubmitError | null>(null);
  const [isPickingImage, setIsPickingImage] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const deviceInfo = { ...deviceDescription, language: i18n.language };
  const isTooLong = findBodyError(draft.body) === 'tooLong';

  function updateDraft(changes: Partial<SuggestionDraft>): void {
    void suggestions
      .updateDraft(changes)
      .then((isSaved) => setError(isSaved ? null : 'saveFailed'));
  }

  async function pickScreenshot(): Promise<void> {
    setIsPickingImage(true);
    try {
      updateDraft({ screenshotId: await screenshots.pickImage() });
    } catch {
      showToast(t('suggestions.screenshotFailed'));
    }
    setIsPickingImage(false);
  }

  async function submitDraft(): Promise<void> {
    const result = await suggestions.submitDraft(deviceInfo);
    if (result !== 'queued') {
      setError(result);
      // Focusing scrolls the field and its error into view.
      inputRef.current?.focus();
      return;
    }
    suggestionSender.sendDueMessages();
    setError(null);
    Keyboard.dismiss();
    showToast(t('suggestions.queuedToast'));
  }

  return (
    <>
      <SegmentedControl
        title={t('suggestions.category')}
        options={CATEGORIES}
        selectedOption={draft.category}
        getOptionLabel={(category) => t(`suggestions.categories.${category}`)}
        onSelect={(category) => updateDraft({ category })}
      />
      <BodyField
        ref={inputRef}
        value={draft.body}
        placeholder={t(`suggestions.placeholders.${draft.category}`)}
        error={isTooLong ? 'tooLong' : error}
        onChange={(body) => updateDraft({ body, isPrefilled: false })}
      />
      <ListCard>
        <ScreenshotOption
          screenshotId={draft.screenshotId}
          isPicking={isPickingImage}
          onPick={() => void pickScreenshot()}
          onRemove={() => updateDraft({ screenshotId: null })}
        />
        <DeviceInfoOption
          deviceInfo={deviceInfo}
          isOn={draft.includeDeviceInfo}
          onChange={(includeDeviceInfo) => updateDraft({ includeDeviceInfo })}
        />
      </ListCard>
      <Button
        label={t('suggestions.send')}
        isDisabled={isTooLong || isPickingImage || getBodyLength(draft.body) === 0}
        onPress={() => void submitDraft()}
      />
    </>
  );
}
