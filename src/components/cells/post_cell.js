import {StyleSheet, View} from 'react-native';
import {Avatar} from '../account/avatar';
import {PostAttachments} from '../classrooms/post_attachments';
import {PostText} from '../classrooms/post_text';
import {AppText} from '../controls/app_text';
import {useDateFormat} from '../hooks/use_date_format';

// menu is an optional button at the top trailing corner.
export function PostCell({post, menu}) {
  const {formatShortDate} = useDateFormat();
  return (
    <View style={styles.post}>
      <Avatar uid={post.authorUid} name={post.authorName} />
      <View style={styles.content}>
        <View accessible style={styles.byline}>
          <AppText variant="heading" style={styles.authorName}>
            {post.authorName}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatShortDate(Date.parse(post.createdAt))}
          </AppText>
        </View>
        <View style={styles.body}>
          <PostText text={post.text} />
          <PostAttachments post={post} />
        </View>
      </View>
      <View style={styles.menu}>{menu}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  post: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    gap: 12,
  },
  content: {flex: 1, gap: 4},
  byline: {
    paddingEnd: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  authorName: {flexShrink: 1},
  body: {gap: 8},
  menu: {position: 'absolute', top: 0, end: 8},
});
