import { FlashList } from '@shopify/flash-list';
import { cx } from 'class-variance-authority';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/Button';
import type { PhotoCapture } from '../capture-store';
import { LocalImage } from './LocalImage';

/** Shows one unsaved photo at a time, with a strip of thumbnails if there are several. */
export function DraftPreview({ capture }: { capture: PhotoCapture }) {
  const { t } = useTranslation();
  const { drafts, isBusy } = capture;
  const [selectedUri, setSelectedUri] = useState<string | null>(null);
  const selectedDraft = drafts.find((draft) => draft.uri === selectedUri) ?? drafts[0];
  if (!selectedDraft) return null;

  const describeDraft = (index: number) =>
    t('photos.review.preview', { position: index + 1, total: drafts.length });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeDraft(drafts.indexOf(selectedDraft))}
        className="min-h-40 grow overflow-hidden rounded-2xl bg-chrome"
      >
        <LocalImage uri={selectedDraft.uri} contentFit="contain" />
      </View>
      {drafts.length > 1 && (
        <View className="h-16">
          <FlashList
            horizontal
            data={drafts}
            extraData={selectedDraft}
            keyExtractor={(draft) => draft.uri}
            showsHorizontalScrollIndicator={false}
            renderItem={({ item, index }) => (
              <Pressable
                role="button"
                aria-label={describeDraft(index)}
                onPress={() => setSelectedUri(item.uri)}
                className={cx(
                  'mr-2 h-16 w-16 overflow-hidden rounded-xl active:opacity-70',
                  item === selectedDraft ? 'border-4 border-action' : 'border border-line',
                )}
              >
                <LocalImage uri={item.thumbnailUri} contentFit="cover" />
              </Pressable>
            )}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="medium"
          className="grow"
          label={t('photos.review.retake')}
          isDisabled={isBusy}
          onPress={() => void capture.retakePhoto(selectedDraft)}
        />
        {drafts.length > 1 && (
          <Button
            variant="danger-outline"
            size="medium"
            className="grow"
            label={t('photos.review.remove')}
            isDisabled={isBusy}
            onPress={() => void capture.discardDrafts([selectedDraft])}
          />
        )}
      </View>
    </>
  );
}
