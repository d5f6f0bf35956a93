import { observer } from 'mobx-react-lite';

import { useBook } from '../../helpers/hooks/book/useBook';
import { BookView } from './Book.view';

export const BookScreen = observer(() => <BookView {...useBook()} />);
