import { formatPracticeDate } from '@clubform/domain/dates';
import type { FeedbackTarget } from '@clubform/domain/documents/feedback';
import type { Video } from '@clubform/domain/documents/video';
import { compact } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AnglesSection } from '@/components/analysis/AnglesSection';
import { FeedbackSection } from '@/components/analysis/FeedbackSection';
import { CommentComposer } from '@/components/feedback/CommentComposer';
import { CommentList } from '@/components/feedback/CommentList';
import { ReactionBar } from '@/components/feedback/ReactionBar';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/Notice';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { useVideoAnalysis } from '@/hooks/analysis/useVideoAnalysis';
import { useMember } from '@/hooks/members/useMember';
import { usePlaybackStore } from '@/hooks/playback/usePlaybackStore';
import { selectTimeSec } from '@/stores/playbackStore';
import { AnalysisSummary } from './AnalysisSummary';
import { AskCoachButton } from './AskCoachButton';
import { DetailTabs, type DetailTab } from './DetailTabs';
import { PendingStage } from './PendingStage';
import { PlayerScrollView, type PlayerScrollViewHandle } from './PlayerScrollView';
import { useLinkedTime } from './useLinkedTime';
import { useScrubberMarkers } from './useScrubberMarkers';
import { useVideoActions } from './useVideoActions';
import { FindingsSkeleton } from './VideoDetailSkeleton';
import { VideoSheets } from './VideoSheets';

interface VideoDetailProps {
  video: Video;
  onDelete(): Promise<unknown>;
}

export function VideoDetail({ video, onDelete }: VideoDetailProps): ReactElement {
  const { rendition } = video;
  const target: FeedbackTarget = { type: 'video', id: video.id };
  const owner = useMember(video.owner_id);
  const analysisQuery = useVideoAnalysis(video);
  const analysis = analysisQuery.status === 'ready' ? analysisQuery.data : null;
  const scored = analysis?.error === null ? analysis : null;
  const actions = useVideoActions(video, analysis);
  const markers = useScrubberMarkers(target, scored);
  const playback = usePlaybackStore(rendition);
  const scrollView = useRef<PlayerScrollViewHandle>(null);
  const [selectedTab, setSelectedTab] = useState<DetailTab>('feedback');
  const isLoadingScore = video.status === 'analyzed' && analysisQuery.status === 'loading';
  const hasTabs = scored !== null || isLoadingScore;
  const tab = hasTabs ? selectedTab : 'comments';

  useLinkedTime(playback, rendition !== null);

  // The keyboard leaves no room for the comments below an expanded player.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isWritingComment = useIsFocused() && isKeyboardVisible && actions.openSheet === null;
  useEffect(() => {
    if (isWritingComment) scrollView.current?.scrollToEnd();
  }, [isWritingComment]);

  function selectTab(nextTab: DetailTab): void {
    setSelectedTab(nextTab);
    scrollView.current?.scrollToContent();
  }

  return (
    <Screen avoidsKeyboard>
      <StackHeader
        title={video.movement_label}
        subtitle={compact([owner.displayName, formatPracticeDate(video.practiced_on)]).join(' · ')}
      >
        <IconButton
          icon={Ellipsis}
          label="Video options"
          onPress={() => actions.setOpenSheet('menu')}
        />
      </StackHeader>
      <OfflineBanner />
      <PlayerScrollView
        ref={scrollView}
        clip={
          rendition && {
            rendition,
            thumbKey: video.thumb_key,
            keypointsKey: analysis?.keypoints_key ?? null,
          }
        }
        playback={playback}
        analysis={scored}
        markers={markers}
        summary={
          <>
            {!rendition && <PendingStage video={video} />}
            <AnalysisSummary
              video={video}
              query={analysisQuery}
              corrections={actions.corrections}
            />
            <ReactionBar target={target} counts={video} />
          </>
        }
        tabs={
          hasTabs && (
            <DetailTabs value={tab} commentCount={video.comment_count} onChange={selectTab} />
          )
        }
      >
        {isLoadingScore && tab !== 'comments' && <FindingsSkeleton />}
        {scored && tab === 'feedback' && (
          <>
            <FeedbackSection analysis={scored} playback={playback} />
            <ListGroup>
              {[...actions.suggestions, ...actions.corrections].map((item) => (
                <ListRow key={item.label} {...item} />
              ))}
            </ListGroup>
          </>
        )}
        {scored && tab === 'angles' && <AnglesSection analysis={scored} playback={playback} />}
        {tab === 'comments' && (
          <CommentList target={target} onSeek={playback.getState().pauseAtTime} />
        )}
      </PlayerScrollView>
      {tab === 'comments' ? (
        // Selecting the tab keeps the composer open when the score arrives during typing.
        <View onFocus={() => setSelectedTab('comments')}>
          <CommentComposer
            target={target}
            getPlaybackTimeSec={rendition ? () => selectTimeSec(playback.getState()) : undefined}
            onSent={() => scrollView.current?.scrollToEnd()}
          />
        </View>
      ) : (
        <BottomBar>
          <AskCoachButton videoId={video.id} />
        </BottomBar>
      )}
      <VideoSheets video={video} analysis={analysis} actions={actions} onDelete={onDelete} />
    </Screen>
  );
}
