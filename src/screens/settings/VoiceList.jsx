import { View } from 'react-native';
import { useVoices } from '../../hooks/useNarrationSettings';
import { useVoiceSample } from '../../hooks/useVoiceSample';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import ListCard from '../../ui/components/ListCard';
import ListRow from '../../ui/components/ListRow';
import Skeleton from '../../ui/components/Skeleton';
import layout from '../../ui/stylesheets/layout';
import QueryFallback from '../shared/QueryFallback';

/** The narrators, each with a sample that plays at `speed`. */
const VoiceList = ({ voiceId, speed, isDisabled, onChange }) => {
  const voicesQuery = useVoices();
  const { playingVoiceId, toggleSample } = useVoiceSample(speed);

  if (!voicesQuery.data) {
    return (
      <QueryFallback
        query={voicesQuery}
        isCompact
        skeleton={<Skeleton height={176} />}
      />
    );
  }
  return (
    <ListCard role="radiogroup" aria-label="Narration voice">
      {voicesQuery.data.map(voice => {
        const isSelected = voice.id === voiceId;
        const isPlaying = voice.id === playingVoiceId;
        return (
          <View key={voice.id} style={layout.row}>
            <IconButton
              icon={isPlaying ? 'stop' : 'play'}
              label={`${isPlaying ? 'Stop' : 'Play'} ${voice.name}'s sample`}
              variant={isPlaying ? 'accent' : 'glass'}
              isDisabled={isDisabled && !isPlaying}
              onPress={() => toggleSample(voice)}
            />
            <ListRow
              role="radio"
              aria-checked={isSelected}
              title={voice.name}
              subtitle={voice.description}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  color={isSelected ? 'accent' : 'textDisabled'}
                />
              }
              isDisabled={isDisabled}
              style={layout.fill}
              onPress={() => onChange(voice.id)}
            />
          </View>
        );
      })}
    </ListCard>
  );
};

export default VoiceList;
