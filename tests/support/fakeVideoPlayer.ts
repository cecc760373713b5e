import { EventEmitter } from 'node:events';

/** The part of expo-video's player that the app uses, with iOS's playbackRate side effect. */
export class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  muted = false;
  currentTime = 0;
  timeUpdateEventInterval = 0;
  scrubbingModeOptions = {};
  private rate = 1;
  private events = new EventEmitter();

  constructor(readonly source: string) {}

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    this.playing = true;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
    this.events.emit('playingChange', { isPlaying: false });
  }

  addListener(eventName: string, listener: (payload) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  finishLoading() {
    this.status = 'readyToPlay';
    this.events.emit('statusChange', { status: this.status });
  }

  fail(message: string) {
    this.status = 'error';
    this.events.emit('statusChange', { status: this.status, error: { message } });
  }

  advanceTo(timeSec: number) {
    this.currentTime = timeSec;
    this.events.emit('timeUpdate', { currentTime: timeSec });
  }

  reachEnd() {
    this.playing = false;
    this.events.emit('playToEnd');
  }
}
