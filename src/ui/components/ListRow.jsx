import { StyleSheet, View } from 'react-native';
import layout from '../stylesheets/layout';
import { sizes } from '../stylesheets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row of a list or menu. It is a button when it has `onPress`. */
const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color = 'text',
  style,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  const titleColor = props.isDisabled ? 'textDisabled' : color;
  return (
    <Container
      aria-label={props.onPress && [title, subtitle].filter(Boolean).join(', ')}
      style={[layout.row, styles.row, style]}
      {...props}
    >
      {leading}
      {icon && <Icon name={icon} color={titleColor} />}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: 10 },
});

export default ListRow;
