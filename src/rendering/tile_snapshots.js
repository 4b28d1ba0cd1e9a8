// 16 MB.
const MAX_SNAPSHOT_COUNT = 64;

// The images that tiles had before the newest items were drawn on them, so that undoing a stroke
// does not redraw the ink under it.
export class TileSnapshots {
  constructor() {
    // {tile, item, image}, oldest first.
    this.snapshots = [];
  }

  // Takes ownership of image.
  addSnapshot(tile, item, image) {
    this.snapshots.push({tile, item, image});
    if (this.snapshots.length > MAX_SNAPSHOT_COUNT) {
      this.snapshots.shift().image.dispose();
    }
  }

  // Removes and returns the image from before item, or null if item was not the last drawn on tile.
  takeImage(tile, item) {
    const newest = this.snapshots.filter(other => other.tile === tile).pop();
    if (newest?.item !== item) {
      return null;
    }
    this.snapshots = this.snapshots.filter(other => other !== newest);
    return newest.image;
  }

  discardSnapshots(tile) {
    this.snapshots
      .filter(snapshot => snapshot.tile === tile)
      .forEach(snapshot => snapshot.image.dispose());
    this.snapshots = this.snapshots.filter(snapshot => snapshot.tile !== tile);
  }
}
