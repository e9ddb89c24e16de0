import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { adapter } from '../src/device/speechRecognition/adapter';

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const events = new EventEmitter();
  return {
    ExpoSpeechRecognitionModule: {
      start: jest.fn(),
      abort: jest.fn(),
      emit: (name, event) => events.emit(name, event),
      addListener: (name, listener) =>
        events.on(name, listener) && { remove: () => events.off(name, listener) },
    },
  };
});

function listen() {
  const on = { words: jest.fn(), end: jest.fn() };
  return { on, listening: adapter.listen('tr', on) };
}

const hear = (transcript, isFinal) => recogniser.emit('result', { results: [{ transcript }], isFinal });

test('speech on both sides of a pause makes one transcript', () => {
  const { on } = listen();
  hear('Oto', false);
  hear('Otogar', true);
  hear(' nerede', false);
  recogniser.emit('error', { error: 'client' });
  recogniser.emit('end');
  expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'tr-TR' }));
  expect(on.words.mock.calls.flat()).toEqual(['Oto', 'Otogar', 'Otogar nerede']);
  expect(on.end.mock.calls).toEqual([[{ transcript: 'Otogar nerede' }]]);
});

test('a language that the phone lacks is named as the fault', () => {
  const { on } = listen();
  recogniser.emit('error', { error: 'language-not-supported' });
  recogniser.emit('end');
  expect(on.end).toHaveBeenCalledWith({ fault: 'language' });
});

test('cancelling closes the microphone and reports nothing', () => {
  const { on, listening } = listen();
  listening.cancel();
  recogniser.emit('end');
  expect(recogniser.abort).toHaveBeenCalled();
  expect(on.end).not.toHaveBeenCalled();
});
