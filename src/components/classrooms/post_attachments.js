import {Image, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  getAttachmentName,
  listAttachmentIndexes,
} from '../../utils/attachments';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useServices} from '../hooks/store_context';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';
import {ATTACHMENT_MAX_WIDTH, AttachmentCard} from './attachment_card';
import {useAttachmentQuery} from './use_screen_query';

const BYTES_PER_MEGABYTE = 1024 * 1024;

// Up to three images share one row. Of four or five, the first two have their own.
function splitIntoRows(indexes) {
  return indexes.length <= 3
    ? [indexes]
    : [indexes.slice(0, 2), indexes.slice(2)];
}

// A tile's size is known before its image loads, so loading never moves the feed.
const ImageTile = observer(function ImageTile({
  post,
  attachmentIndex,
  imageIndexes,
  onPress,
}) {
  const {t} = useTranslation();
  const {files} = useServices();
  const styles = useStyles();
  const {data: path} = useAttachmentQuery(post, attachmentIndex, {
    isThumbnail: true,
  });
  const {width, height} = post.attachments[attachmentIndex];
  const aspectRatio =
    imageIndexes.length === 1 ? Math.min(Math.max(width / height, 1), 2.5) : 1;

  return (
    <Touchable
      aria-label={t('feed.image', {
        position: imageIndexes.indexOf(attachmentIndex) + 1,
        total: imageIndexes.length,
      })}
      onPress={onPress}
      style={[styles.tile, {aspectRatio}]}>
      {path ? (
        <Image
          key={path}
          testID="post-image"
          source={{uri: files.getUri(path)}}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image" size={28} color="outline" />
      )}
    </Touchable>
  );
});

function PdfCard({attachment, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const megabytes =
    Math.ceil((attachment.bytes / BYTES_PER_MEGABYTE) * 10) / 10;
  return (
    <AttachmentCard
      leading={
        <View style={styles.pdfIcon}>
          <Icon name="pdf" size={26} color="danger" />
        </View>
      }
      title={getAttachmentName(attachment)}
      detail={t('feed.pdfSize', {megabytes})}
      onPress={onPress}
    />
  );
}

export function PostAttachments({post}) {
  const navigation = useNavigation();
  const styles = useStyles();
  const imageIndexes = listAttachmentIndexes(post, 'image');
  const pdfIndexes = listAttachmentIndexes(post, 'pdf');

  function openAttachment(attachmentIndex) {
    navigation.navigate('Attachment', {post, attachmentIndex});
  }

  return (
    <>
      {imageIndexes.length > 0 && (
        <View style={styles.grid}>
          {splitIntoRows(imageIndexes).map(row => (
            <View key={row[0]} style={styles.row}>
              {row.map(index => (
                <ImageTile
                  key={index}
                  post={post}
                  attachmentIndex={index}
                  imageIndexes={imageIndexes}
                  onPress={() => openAttachment(index)}
                />
              ))}
            </View>
          ))}
        </View>
      )}
      {pdfIndexes.map(index => (
        <PdfCard
          key={index}
          attachment={post.attachments[index]}
          onPress={() => openAttachment(index)}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    maxWidth: ATTACHMENT_MAX_WIDTH,
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    overflow: 'hidden',
    gap: 2,
  },
  row: {flexDirection: 'row', gap: 2},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  pdfIcon: {
    padding: 11,
    borderRadius: 8,
    backgroundColor: colors.dangerSurface,
  },
}));
