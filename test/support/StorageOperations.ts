export interface StorageOperation {
  /** Such as `fileSystem.moveFile`, `keyValueStorage.setMany` or `deviceClient.downloadLog`. */
  name: string;
  args: unknown[];
}

type OperationMatcher = (operation: StorageOperation) => boolean;

/** The app's storage and file operations, across launches, and the faults planned for them. */
export class StorageOperations {
  /** Every operation that the app has started, in order. */
  readonly log: StorageOperation[] = [];

  /** How long an operation takes before it has an effect, so that other work can interleave. */
  latencyMs = 0;

  shouldKillAfter: OperationMatcher = () => false;
  shouldFail: OperationMatcher = () => false;

  /** The `ordinal`th operation from now (1 is the next) takes effect, and then the app is killed. */
  killAfter(ordinal: number): void {
    this.shouldKillAfter = this.createOrdinalMatcher(ordinal);
  }

  /** The `ordinal`th operation from now (1 is the next) rejects, as on a full disk. */
  failAt(ordinal: number): void {
    this.shouldFail = this.createOrdinalMatcher(ordinal);
  }

  /** Every matching operation rejects until `clearFaults`. */
  failWhen(matcher: string | OperationMatcher): void {
    this.shouldFail = typeof matcher === 'string' ? ({ name }) => name === matcher : matcher;
  }

  clearFaults(): void {
    this.shouldKillAfter = () => false;
    this.shouldFail = () => false;
  }

  private createOrdinalMatcher(ordinal: number): OperationMatcher {
    const index = this.log.length + ordinal - 1;
    return operation => operation === this.log[index];
  }
}
