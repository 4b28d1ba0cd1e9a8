import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {parseLectureLink} from '@scrawlback/common/lecture_link.js';
import {parsePostText} from '../../utils/post_text';
import {formatTimestamp} from '../../utils/timestamps';
import {AppText} from '../controls/app_text';
import {useImportLink} from '../courses/use_open_course';
import {useOpenLecture} from '../courses/use_open_lecture';
import {VideoThumbnail} from '../courses/video_thumbnail';
import {useServices, useStore} from '../hooks/store_context';
import {AttachmentCard} from './attachment_card';

const LectureCard = observer(function LectureCard({lecture}) {
  const {t} = useTranslation();
  const {classrooms} = useStore();
  const openLecture = useOpenLecture();
  return (
    <AttachmentCard
      leading={
        <VideoThumbnail videoId={lecture.videoId} style={styles.thumbnail} />
      }
      title={classrooms.getLectureTitle(lecture.videoId) ?? t('feed.lecture')}
      detail={
        lecture.seconds === null
          ? t('playback.play')
          : t('timestamps.playFrom', {time: formatTimestamp(lecture.seconds)})
      }
      onPress={() => openLecture(lecture)}
    />
  );
});

function TextLink({text, url}) {
  const {linking} = useServices();
  const {feedback} = useStore();
  const openLecture = useOpenLecture();
  const importLink = useImportLink();

  function openLink() {
    const link = parseLectureLink(url);
    if (!link) {
      return linking.openUrl(url);
    }
    return link.videoId
      ? openLecture({videoId: link.videoId, seconds: link.startSeconds})
      : importLink(url);
  }

  return (
    <AppText
      role="link"
      color="accent"
      onPress={() => feedback.runReportingErrors(openLink)}
      style={styles.link}>
      {text}
    </AppText>
  );
}

export function PostText({text}) {
  const {segments, lectures} = parsePostText(text);
  return (
    <>
      {segments.length > 0 && (
        <AppText>
          {segments.map((segment, index) =>
            segment.url ? <TextLink key={index} {...segment} /> : segment.text,
          )}
        </AppText>
      )}
      {lectures.map((lecture, index) => (
        <LectureCard key={index} lecture={lecture} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
  thumbnail: {width: 96},
});
