import {Image, View} from 'react-native';
import {useProCard} from '../hooks/useProCard';
import {useWords} from '../hooks/useWords';
import {RADIUS, themed} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export const jpegSource = (data: string) => ({uri: `data:image/jpeg;base64,${data}`});

interface Props {
  name: string;
  size?: number;
}

const initialsOf = (name: string) =>
  name
    .split(' ', 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

/** Always beside the person's name, so screen readers skip it. */
export function Avatar({name, photo, size = 48}: Props & {photo?: string | null}) {
  const styles = useStyles();
  const nameless = ['', useWords().t('common.formerUser')].includes(name);
  const box = {width: size, height: size};
  return (
    <View aria-hidden style={[styles.disc, box]}>
      {photo ? (
        <Image source={jpegSource(photo)} style={box} />
      ) : nameless ? (
        <Icon name="account" size={size * 0.6} colour="primary" />
      ) : (
        <Text
          kind="strong"
          colour="primary"
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size * 0.5}}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

export const ProAvatar = ({id, ...rest}: Props & {id: string | null}) => (
  <Avatar {...rest} photo={useProCard(id).data?.photo} />
);

const useStyles = themed(({colours}) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colours.primaryTint,
  },
}));
