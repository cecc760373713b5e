import type { Analysis } from '@clubform/domain/documents/analysis';
import type { Video } from '@clubform/domain/documents/video';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Flag from 'lucide-react-native/icons/flag';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { useMember } from '@/hooks/members/useMember';
import { useUser } from '@/hooks/session/useSession';

type SheetName = 'menu' | 'compare' | 'label' | 'athlete' | 'delete' | 'report' | 'block';

export interface VideoActions {
  openSheet: SheetName | null;
  setOpenSheet(sheet: SheetName | null): void;
  /** Compare and share. */
  suggestions: MenuItem[];
  /** Ways to analyze again with another label or athlete. */
  corrections: MenuItem[];
  menuItems: MenuItem[];
}

/** What the viewer may do with video, and the sheet that is open for it. */
export function useVideoActions(video: Video, analysis: Analysis | null): VideoActions {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const owner = useMember(video.owner_id);
  const isOwner = useUser().id === video.owner_id;
  const canReanalyze = isOwner && analysis !== null && video.rendition !== null;
  const hasSeveralPeople = (analysis?.detected_people?.boxes.length ?? 0) > 1;

  const suggestions = compact([
    video.status === 'analyzed' && {
      label: 'Compare with another clip',
      icon: Columns2,
      onPress: () => setOpenSheet('compare'),
    },
    isOwner &&
      video.status !== 'uploading' && {
        label: 'Share to timeline',
        icon: Share2,
        onPress: () => router.push(`/posts/new?videoId=${video.id}`),
      },
  ]);
  const corrections = compact([
    canReanalyze && { label: 'Change movement', icon: Tag, onPress: () => setOpenSheet('label') },
    canReanalyze &&
      hasSeveralPeople && {
        label: 'Pick the right person',
        icon: ScanFace,
        onPress: () => setOpenSheet('athlete'),
      },
  ]);
  const removals = isOwner
    ? [
        {
          label: 'Delete video',
          icon: Trash,
          isDestructive: true,
          onPress: () => setOpenSheet('delete'),
        },
      ]
    : [
        { label: 'Report video', icon: Flag, onPress: () => setOpenSheet('report') },
        {
          label: `Block ${owner.displayName}`,
          icon: Ban,
          onPress: () => setOpenSheet('block'),
        },
      ];

  return {
    openSheet,
    setOpenSheet,
    suggestions,
    corrections,
    menuItems: [...suggestions, ...corrections, ...removals],
  };
}
