import { useState } from 'react';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Field from '../../ui/components/Field';
import Sheet from '../../ui/components/Sheet';
import { getRandomInteger } from '../../utils/random';
import { extractDigits } from '../../utils/validation';

const createFactors = () => [getRandomInteger(13, 19), getRandomInteger(3, 7)];

/** Asks for a product beyond the times tables. A wrong answer changes the question. */
const AdultCheckSheet = ({ isVisible, onPass, onClose }) => {
  const [[firstFactor, secondFactor], setFactors] = useState(createFactors);
  const [answer, setAnswer] = useState('');
  const [error, setError] = useState(null);

  const resetQuestion = nextError => {
    setFactors(createFactors());
    setAnswer('');
    setError(nextError);
  };

  const submitAnswer = () => {
    if (Number(answer) === firstFactor * secondFactor) {
      resetQuestion(null);
      onPass();
    } else {
      resetQuestion("That's not it. Here's another one.");
    }
  };

  const closeSheet = () => {
    resetQuestion(null);
    onClose();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title="Grown-ups only"
      onClose={closeSheet}
      footer={
        <Button
          label="Continue"
          isDisabled={answer === ''}
          onPress={submitAnswer}
        />
      }
    >
      <AppText variant="title" color="accent" isCentered>
        {`What is ${firstFactor} × ${secondFactor}?`}
      </AppText>
      <Field
        label="Your answer"
        value={answer}
        error={error}
        autoFocus
        inputMode="numeric"
        maxLength={3}
        submitBehavior="submit"
        onChangeText={text => setAnswer(extractDigits(text))}
        onSubmitEditing={submitAnswer}
      />
    </Sheet>
  );
};

export default AdultCheckSheet;
