import {
  DREAM_MAX_HIDDEN_WORDS,
  type DreamPreviewReply,
  type DreamPreviewRequest,
  type Feeling,
} from '@sonaluna/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';

import type { DreamService } from '../../services/dreams/DreamService';
import type { DreamDraft } from '../../types/storage';
import type { KeptValue } from './KeptValue';
import type { SettingsStore } from './SettingsStore';

const BLANK: DreamDraft = { text: '', feeling: null, hide: [] };

/** The dream being written, and what the AI would see of it. */
export class DreamDraftStore {
  private previewed: { request: DreamPreviewRequest; reply: DreamPreviewReply } | null = null;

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

  /** The draft remembers a hidden word that is gone from the text, since it may be typed again. */
  get request(): Required<DreamPreviewRequest> {
    const { text, hide } = this.draft;
    const written = text.toLowerCase();
    return {
      text,
      hide: hide.filter((word) => written.includes(word.toLowerCase())),
      locale: this.settings.locale,
    };
  }

  /** Null once the text has changed. */
  get preview(): DreamPreviewReply | null {
    return this.previewed?.request.text === this.draft.text ? this.previewed.reply : null;
  }

  /** The preview is of exactly what would be sent, so nothing goes unseen. */
  get isPreviewed(): boolean {
    return this.isCurrent(this.previewed?.request);
  }

  write(text: string): void {
    this.change({ text });
  }

  chooseFeeling(feeling: Feeling): void {
    this.change({ feeling });
  }

  toggleHidden(word: string): Promise<void> {
    const { hide } = this.request;
    const others = hide.filter((other) => other.toLowerCase() !== word.toLowerCase());
    const isToHide = others.length === hide.length && hide.length < DREAM_MAX_HIDDEN_WORDS;
    this.change({ hide: isToHide ? [...hide, word] : others });
    return this.fetchPreview();
  }

  async fetchPreview(): Promise<void> {
    const { request } = this;
    const reply = await this.dreams.preview(request);
    if (this.isCurrent(request)) runInAction(() => (this.previewed = { request, reply }));
  }

  /** Empties the box, unless the person has written on since sending `text`. */
  async finish(text: string): Promise<void> {
    if (this.draft.text === text) await this.kept.set(null);
  }

  private isCurrent(request: DreamPreviewRequest | undefined): boolean {
    return JSON.stringify(request) === JSON.stringify(this.request);
  }

  private change(changes: Partial<DreamDraft>): void {
    void this.kept.set({ ...this.draft, ...changes });
  }
}
