// Mirrors the documented behaviour of YouTube's IFrame Player API. The real player runs in an
// iframe, so its events arrive after a delay.
export const PlayerState = {
  UNSTARTED: -1,
  ENDED: 0,
  PLAYING: 1,
  PAUSED: 2,
  BUFFERING: 3,
  CUED: 5,
};

const EVENT_DELAY_MS = 10;

export class Player {
  state = PlayerState.CUED;
  currentTime = 0;
  duration = 600;
  playbackRate = 1;

  constructor(elementId, options) {
    this.options = options;
  }

  emitEvent(name, data) {
    setTimeout(
      () => this.options.events[name]({target: this, data}),
      EVENT_DELAY_MS,
    );
  }

  setState(state) {
    if (state !== this.state) {
      this.state = state;
      this.emitEvent('onStateChange', state);
    }
  }

  playVideo() {
    if (this.state !== PlayerState.PLAYING) {
      this.setState(PlayerState.BUFFERING);
      this.setState(PlayerState.PLAYING);
    }
  }

  pauseVideo() {
    if (this.state === PlayerState.PLAYING) {
      this.setState(PlayerState.PAUSED);
    }
  }

  // A paused player stays paused. In any other state it starts to play.
  seekTo(seconds) {
    this.currentTime = seconds;
    if (this.state !== PlayerState.PAUSED) {
      this.playVideo();
    }
  }

  setPlaybackRate(playbackRate) {
    if (playbackRate !== this.playbackRate) {
      this.playbackRate = playbackRate;
      this.emitEvent('onPlaybackRateChange', playbackRate);
    }
  }

  getPlayerState() {
    return this.state;
  }

  getCurrentTime() {
    return this.currentTime;
  }

  getDuration() {
    return this.duration;
  }

  unMute() {}
}
