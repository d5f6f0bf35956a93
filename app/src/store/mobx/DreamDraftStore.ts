import { DREAM_MAX_HIDDEN_WORDS, type DreamPreviewReply, type Feeling } from '@sonaluna/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';

import type { DreamService } from '../../services/dreams/DreamService';
import type { DreamDraft } from '../../types/storage';
import type { KeptValue } from './KeptValue';
import type { SettingsStore } from './SettingsStore';

const BLANK: DreamDraft = { text: '', feeling: null, hide: [] };

/** The dream being written, and what the AI would see of it. */
export class DreamDraftStore {
  private previewed: { text: string; reply: DreamPreviewReply } | null = null;

  constructor(
    readonly kept: KeptValue<DreamDraft>,
    private readonly dreams: DreamService,
    private readonly settings: SettingsStore,
  ) {
    makeObservable<this, 'previewed'>(this, { previewed: observableRef });
  }

  get draft(): DreamDraft {
    return this.kept.value ?? BLANK;
  }

  /** Null once the text has changed, so nothing is sent unseen. */
  get preview(): DreamPreviewReply | null {
    return this.previewed?.text === this.draft.text ? this.previewed.reply : null;
  }

  write(text: string): void {
    this.change({
      text,
      hide: this.draft.hide.filter((word) => text.toLowerCase().includes(word.toLowerCase())),
    });
  }

  chooseFeeling(feeling: Feeling): void {
    this.change({ feeling });
  }

  get canHideMore(): boolean {
    return this.draft.hide.length < DREAM_MAX_HIDDEN_WORDS;
  }

  toggleHidden(word: string): Promise<void> {
    const { hide } = this.draft;
    const others = hide.filter((other) => other.toLowerCase() !== word.toLowerCase());
    const isToHide = others.length === hide.length && this.canHideMore;
    this.change({ hide: isToHide ? [...hide, word] : others });
    return this.fetchPreview();
  }

  async fetchPreview(): Promise<void> {
    const { text, hide } = this.draft;
    const reply = await this.dreams.preview({ text, hide, locale: this.settings.locale });
    if (hide === this.draft.hide) runInAction(() => (this.previewed = { text, reply }));
  }

  /** Empties the box, unless the person has written on since sending `text`. */
  async finish(text: string): Promise<void> {
    if (this.draft.text === text) await this.kept.set(null);
  }

  private change(changes: Partial<DreamDraft>): void {
    void this.kept.set({ ...this.draft, ...changes });
  }
}
