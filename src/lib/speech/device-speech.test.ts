import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceSpeech } from '@/src/lib/speech/device-speech';

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const emitter = new EventEmitter();
  return {
    ExpoSpeechRecognitionModule: {
      // The prefix avoids Node's special treatment of an event named "error".
      addListener(name, listener) {
        emitter.on(`speech:${name}`, listener);
        return { remove: () => emitter.off(`speech:${name}`, listener) };
      },
      emit: (name, event) => emitter.emit(`speech:${name}`, event),
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
      isRecognitionAvailable: jest.fn(),
      requestPermissionsAsync: jest.fn(),
    },
  };
});

let listener;
let recognition;

beforeEach(() => {
  jest.clearAllMocks();
  listener = { onTranscript: jest.fn(), onComplete: jest.fn(), onError: jest.fn() };
  recognition = deviceSpeech.startRecognition('eu-ES', listener);
});

afterEach(() => {
  recognition.cancelListening();
  recognizer.emit('end');
});

function emitResult(transcript, isFinal = false) {
  recognizer.emit('result', { isFinal, results: [{ transcript, confidence: 1, segments: [] }] });
}

test('recognition starts in the requested locale with interim results', () => {
  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'eu-ES', interimResults: true }),
  );
});

test('each result updates the transcript', () => {
  emitResult('egun');
  emitResult('egun on');

  expect(listener.onTranscript.mock.calls).toEqual([['egun'], ['egun on']]);
});

test('the final result is submitted when recognition ends', () => {
  emitResult('egun');
  emitResult(' egun on ', true);
  recognizer.emit('end');

  expect(listener.onComplete.mock.calls).toEqual([['egun on']]);
});

test.each([
  ['an empty final transcript', 'result', { isFinal: true, results: [{ transcript: '' }] }],
  ['a final result without alternatives', 'result', { isFinal: true, results: [] }],
  ['nomatch', 'nomatch', null],
  ['a no-speech error', 'error', { error: 'no-speech' }],
])('an interim result followed by %s is submitted once', (_description, name, event) => {
  emitResult('ur');
  recognizer.emit(name, event);
  recognizer.emit('end');

  expect(listener.onComplete.mock.calls).toEqual([['ur']]);
  expect(listener.onError).not.toHaveBeenCalled();
});

test('an end without any result reports noSpeech', () => {
  recognizer.emit('nomatch');
  recognizer.emit('end');

  expect(listener.onError.mock.calls).toEqual([['noSpeech']]);
});

test.each([
  ['aborted', 'interrupted'],
  ['audio-capture', 'interrupted'],
  ['interrupted', 'interrupted'],
  ['bad-grammar', 'interrupted'],
  ['language-not-supported', 'languageUnsupported'],
  ['network', 'network'],
  ['no-speech', 'noSpeech'],
  ['not-allowed', 'permissionDenied'],
  ['service-not-allowed', 'recognizerUnavailable'],
  ['busy', 'interrupted'],
  ['client', 'interrupted'],
  ['speech-timeout', 'noSpeech'],
  ['too-many-requests', 'interrupted'],
  ['unknown', 'interrupted'],
])('the error code %s is reported once as %s', (error, expected) => {
  recognizer.emit('error', { error, message: '' });
  recognizer.emit('end');

  expect(listener.onError.mock.calls).toEqual([[expected]]);
});

test.each([
  'start',
  'audiostart',
  'soundstart',
  'speechstart',
  'volumechange',
  'languagedetection',
  'speechend',
  'soundend',
  'audioend',
])('the %s event does not end recognition', (name) => {
  emitResult('egun');
  recognizer.emit(name, null);
  emitResult('egun on', true);
  recognizer.emit('end');

  expect(listener.onComplete.mock.calls).toEqual([['egun on']]);
});

test('stopping asks the recognizer for its final result', () => {
  recognition.stopListening();

  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});

test('cancelling aborts the recognizer and submits nothing', () => {
  emitResult('ur');

  recognition.cancelListening();
  recognizer.emit('end');

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(listener.onComplete).not.toHaveBeenCalled();
});

test.each(['stopListening', 'cancelListening'])(
  'after %s, only iOS deactivates the audio session',
  (method) => {
    recognition[method]();
    recognizer.emit('end');

    const expected = Platform.OS === 'ios' ? [[false, { notifyOthersOnDeactivation: true }]] : [];
    expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual(expected);
  },
);

test('cancelling a finished recognition does not abort the next one', () => {
  recognizer.emit('end');

  recognition.cancelListening();

  expect(recognizer.abort).not.toHaveBeenCalled();
});

test.each([true, false])('the permission result %p is passed on', async (granted) => {
  recognizer.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceSpeech.requestPermission()).toBe(granted);
});

test.each([true, false])('the availability %p is passed on', (isAvailable) => {
  recognizer.isRecognitionAvailable.mockReturnValue(isAvailable);

  expect(deviceSpeech.isAvailable()).toBe(isAvailable);
});
