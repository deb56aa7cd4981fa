import { useState } from 'react';
import { STORAGE_KEYS } from '../repositories/learnerRepository';
import { getDayOffset, setDayOffset } from './browserDependencies';
import { SEEDS, writeStoredLearner } from './seededLearners';

const DAY_STEPS = [-1, 1, 7];

const ButtonGroup = ({ title, labels, onSelect, children }) => (
  <section>
    <h2>{title}</h2>
    {labels.map(label => (
      <button key={label} onClick={() => onSelect(label)}>
        {label}
      </button>
    ))}
    {children}
  </section>
);

const FaultSwitch = ({ label, isOn, onChange }) => (
  <label>
    <input type="checkbox" checked={isOn} onChange={() => onChange(!isOn)} />
    {label}
  </label>
);

export const DeveloperPanel = ({ dependencies, onRelaunch }) => {
  const { storage, clock, content } = dependencies;
  const [date, setDate] = useState(clock.getLocalDate);
  const [isWriteFailing, setIsWriteFailing] = useState(false);
  const [isReadFailing, setIsReadFailing] = useState(false);

  const switchWriteFailure = isFailing => {
    setIsWriteFailing(isFailing);
    storage.failWritesAfter(isFailing ? 0 : Infinity);
  };

  const switchReadFailure = isFailing => {
    setIsReadFailing(isFailing);
    storage.setReadFailure(isFailing);
    if (isFailing) {
      onRelaunch();
    }
  };

  const loadSeed = name => {
    switchWriteFailure(false);
    writeStoredLearner(storage, SEEDS[name](content, clock.getLocalDate()));
    onRelaunch();
  };

  // react-native-web reports this event as a return to the foreground.
  const moveDate = dayOffset => {
    setDayOffset(dayOffset);
    setDate(clock.getLocalDate());
    document.dispatchEvent(new Event('visibilitychange'));
  };

  const corruptKey = key => {
    storage.corruptKey(key);
    onRelaunch();
  };

  return (
    <>
      <h1>Developer panel</h1>
      <ButtonGroup
        title="Load a learner"
        labels={Object.keys(SEEDS)}
        onSelect={loadSeed}
      />
      <ButtonGroup
        title={`Date: ${date}`}
        labels={DAY_STEPS.map(step => `${step > 0 ? '+' : ''}${step} d`)}
        onSelect={label => moveDate(getDayOffset() + parseInt(label, 10))}
      >
        <button onClick={() => moveDate(0)}>Real date</button>
      </ButtonGroup>
      <section>
        <h2>Storage faults</h2>
        <FaultSwitch
          label="Fail writes"
          isOn={isWriteFailing}
          onChange={switchWriteFailure}
        />
        <FaultSwitch
          label="Fail reads"
          isOn={isReadFailing}
          onChange={switchReadFailure}
        />
      </section>
      <ButtonGroup
        title="Corrupt a key and relaunch"
        labels={STORAGE_KEYS}
        onSelect={corruptKey}
      />
    </>
  );
};
