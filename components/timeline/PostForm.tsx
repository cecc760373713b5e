import type { PostContent } from '@clubform/domain/documents/post';
import type { Video } from '@clubform/domain/documents/video';
import { MAX_POST_LENGTH } from '@clubform/domain/limits';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { BottomBar, ScrollContent } from '@/components/ui/Screen';
import { useAttachedVideo } from '@/hooks/timeline/useAttachedVideo';
import { usePostForm, type PostFormOptions } from '@/hooks/timeline/usePostForm';
import { DraftNotice } from './DraftNotice';
import { VideoField } from './VideoField';

interface PostFormProps extends PostFormOptions {
  submitLabel: string;
  save(content: PostContent): Promise<unknown>;
  onSaved(): void;
}

/** The fields of New Post and Edit Post, for a Screen with avoidsKeyboard. */
export function PostForm({ submitLabel, save, onSaved, ...options }: PostFormProps): ReactElement {
  const { form, isDraftRestored, deleteDraft, discardDraft } = usePostForm(options);
  const { control } = form;
  const videoId = useController({ control, name: 'video_id' }).field;
  const practicedOn = useController({ control, name: 'practiced_on' }).field;
  const attachment = useAttachedVideo(videoId.value);

  const saving = useMutation({
    // A draft can outlive its video, and the rules deny a post that names a deleted one.
    mutationFn: (content: PostContent) =>
      save(attachment.status === 'missing' ? { ...content, video_id: null } : content),
    onSuccess: deleteDraft,
  });

  function attachVideo(video: Video | null): void {
    videoId.onChange(video?.id ?? null);
    if (video) practicedOn.onChange(video.practiced_on);
  }

  return (
    <>
      <ScrollContent className="gap-4">
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        <FormTextField
          control={control}
          name="body"
          label="How did practice go?"
          placeholder="What clicked? What's next?"
          characterLimit={MAX_POST_LENGTH}
          multiline
          autoFocus
          className="max-h-56 min-h-36"
        />
        <VideoField attachment={attachment} onChange={attachVideo} />
        <DateField
          label="Practice date"
          value={practicedOn.value}
          onChange={practicedOn.onChange}
        />
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={saving.error} />
        <Button
          label={submitLabel}
          isLoading={saving.isPending || saving.isSuccess}
          onPress={form.handleSubmit((content) => saving.mutate(content, { onSuccess: onSaved }))}
        />
      </BottomBar>
    </>
  );
}
