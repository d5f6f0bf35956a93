import { makeAutoObservable, observableRef } from 'mobx';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
};

export class OverlayStore {
  question: (Question & { settle: (isConfirmed: boolean) => void }) | null = null;
  message: string | null = null;
  openSheets = 0;

  constructor() {
    makeAutoObservable(this, { question: observableRef });
  }

  confirm(question: Question): Promise<boolean> {
    this.answer(false);
    return new Promise((settle) => (this.question = { ...question, settle }));
  }

  answer(isConfirmed: boolean): void {
    this.question?.settle(isConfirmed);
    this.question = null;
  }

  countSheet(change: 1 | -1): void {
    this.openSheets += change;
  }

  toast(message: string | null): void {
    this.message = message;
  }
}
