/** Makes the in-memory storage fail on cue. Files and database share one, so their writes are counted together. */
export class Faults {
  writes = 0;
  /** Whether the cue was reached. */
  fired = false;
  private failAt = Infinity;
  private staysDead = false;

  /** Fails the nth write from now (the first is 1). With `crash`, all later ones fail too, as if the app had died. */
  failWrite(nth, { crash = false } = {}) {
    this.failAt = this.writes + nth;
    this.staysDead = crash;
    this.fired = false;
  }

  clear() {
    this.failAt = Infinity;
  }

  beforeWrite() {
    this.writes++;
    if (this.writes === this.failAt || (this.staysDead && this.writes > this.failAt)) {
      this.fired = true;
      throw new Error('disk I/O error');
    }
  }
}
