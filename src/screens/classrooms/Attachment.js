import {useLayoutEffect} from 'react';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AttachmentViewer} from '../../components/classrooms/attachment_viewer';
import {ImageStepper} from '../../components/classrooms/image_stepper';
import {QueryPlaceholder} from '../../components/classrooms/query_status';
import {useAttachmentQuery} from '../../components/classrooms/use_screen_query';
import {ShareFileButton} from '../../components/header/share_file_button';
import {
  getAttachmentName,
  listAttachmentIndexes,
} from '../../utils/attachments';

export const Attachment = observer(function Attachment({navigation, route}) {
  const {t} = useTranslation();
  const {post, attachmentIndex} = route.params;
  const attachment = post.attachments[attachmentIndex];
  const {kind, contentType} = attachment;
  const query = useAttachmentQuery(post, attachmentIndex);
  const path = query.data ?? null;
  const imageIndexes = listAttachmentIndexes(post, 'image');
  const imagePosition = imageIndexes.indexOf(attachmentIndex);
  const title =
    kind === 'pdf'
      ? getAttachmentName(attachment)
      : t('feed.image', {
          position: imagePosition + 1,
          total: imageIndexes.length,
        });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => <ShareFileButton path={path} mimeType={contentType} />,
    });
  }, [navigation, title, path, contentType]);

  return (
    <>
      {path ? (
        <AttachmentViewer key={path} kind={kind} path={path} label={title} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {kind === 'image' && imageIndexes.length > 1 && (
        <ImageStepper
          previousIndex={imageIndexes[imagePosition - 1]}
          nextIndex={imageIndexes[imagePosition + 1]}
          onSelect={index => navigation.setParams({attachmentIndex: index})}
        />
      )}
    </>
  );
});
