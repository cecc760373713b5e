import { postContentSchema, type PostContent } from '@clubform/domain/documents/post';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { savePostDraft, useDraftStore } from '@/stores/draftStore';
import { useTeamSession } from '../session/useSession';

export interface PostFormOptions {
  /** The id of the post being edited, or "new". */
  draftId: string;
  /** The content without a draft. */
  initialContent: PostContent;
  /** Takes precedence over the draft, such as the video that the user chose to share. */
  overrides?: Partial<PostContent>;
}

export interface PostFormState {
  form: UseFormReturn<PostContent>;
  isDraftRestored: boolean;
  /** Deletes the stored draft and leaves the fields as they are. */
  deleteDraft(): void;
  /** Deletes the stored draft and returns the fields to their initial content. */
  discardDraft(): void;
}

/** A post's form, saved as a draft on every change. The draft store must be hydrated. */
export function usePostForm(options: PostFormOptions): PostFormState {
  const { user, team } = useTeamSession();
  const draftKey = `${user.id}/${team.id}/${options.draftId}`;
  const [initialContent] = useState({ ...options.initialContent, ...options.overrides });
  const [draft, setDraft] = useState(() => useDraftStore.getState().posts[draftKey]);
  const form = useForm({
    resolver: zodResolver(postContentSchema),
    defaultValues: { ...initialContent, ...draft, ...options.overrides },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          savePostDraft(draftKey, isEqual(values, initialContent) ? null : values),
      }),
    [form, draftKey, initialContent],
  );

  return {
    form,
    isDraftRestored: draft !== undefined,
    deleteDraft: () => savePostDraft(draftKey, null),
    discardDraft(): void {
      form.reset(initialContent);
      setDraft(undefined);
      savePostDraft(draftKey, null);
    },
  };
}
