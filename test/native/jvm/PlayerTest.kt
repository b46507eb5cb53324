package app.tactwell.clickengine

import java.lang.reflect.InvocationTargetException
import kotlin.system.exitProcess

private annotation class Test

private val NO_RESOURCES = emptyList<String>()

internal class PlayerTest(private val state: DoubleArray) {
    private val host = FakePlayerHost()
    private val player = Player(host)

    @Test
    fun `start acquires the output and the session`() {
        player.start(state)
        assertEquals(listOf("output", "session", "timer"), host.heldResources)
    }

    @Test
    fun `stop releases the session and keep-awake immediately`() {
        startWithKeepAwake()
        player.sendSignal(Signal.STOP)
        assertEquals(listOf("output", "timer"), host.heldResources)
    }

    @Test
    fun `the idle output closes after 30 seconds`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        host.advanceClock(30_000)
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `the idle output closes early in the background`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        player.sendSignal(Signal.APP_BACKGROUND)
        host.advanceClock(1000)
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `an interruption releases every resource`() {
        startWithKeepAwake()
        player.sendSignal(Signal.INTERRUPTED)
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `start works after an interruption`() {
        player.start(state)
        player.sendSignal(Signal.INTERRUPTED)
        player.start(state)
        assertEquals(listOf("output", "session", "timer"), host.heldResources)
    }

    @Test
    fun `a failed open rejects start and leaks no resource`() {
        host.canOpenOutput = false
        assertFails("no device") { player.start(state) }
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `a refused session rejects start and leaks no resource`() {
        host.canBeginSession = false
        assertFails("session refused") { player.start(state) }
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `an invalid state rejects start and leaks no resource`() {
        assertFails("length") { player.start(DoubleArray(0)) }
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `an invalid state rejects update and playback continues`() {
        player.start(state)
        assertFails("runId is nan") { player.update(DoubleArray(state.size) { Double.NaN }) }
        assertEquals(true, player.isPlaying)
    }

    @Test
    fun `a disconnected output is replaced while playing`() {
        player.start(state)
        host.outputs.single().isDisconnected = true
        host.advanceClock(300)
        assertEquals(listOf(false, true), host.outputs.map(FakeOutput::isOpen))
    }

    @Test
    fun `start is rejected if a disconnected idle output cannot be replaced`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        host.outputs.single().isDisconnected = true
        host.canOpenOutput = false
        assertFails("no device") { player.start(state) }
    }

    @Test
    fun `a failed start never enables keep-awake`() {
        host.canOpenOutput = false
        assertFails("no device") { startWithKeepAwake() }
        assertEquals(emptyList(), host.keepAwakeCalls)
    }

    @Test
    fun `a request that arrives after playback ended does not enable keep-awake`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        player.requestKeepAwake(true)
        assertEquals(emptyList(), host.keepAwakeCalls)
    }

    @Test
    fun `a quick stop and start enables keep-awake again`() {
        startWithKeepAwake()
        player.sendSignal(Signal.STOP)
        player.start(state)
        assertEquals(listOf(true, false, true), host.keepAwakeCalls)
    }

    @Test
    fun `keep-awake follows the request while playing`() {
        player.start(state)
        player.requestKeepAwake(true)
        player.requestKeepAwake(false)
        assertEquals(listOf(true, false), host.keepAwakeCalls)
    }

    @Test
    fun `destroy releases every resource while playing`() {
        startWithKeepAwake()
        player.destroy()
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `destroy closes an idle output`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        player.destroy()
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    private fun startWithKeepAwake() {
        player.requestKeepAwake(true)
        player.start(state)
    }
}

private fun <T> assertEquals(expected: T, actual: T) {
    check(actual == expected) { "expected $expected, got $actual" }
}

private fun assertFails(expectedText: String, action: () -> Unit) {
    val error = runCatching(action).exceptionOrNull()
    check(expectedText in error?.message.orEmpty()) { "expected \"$expectedText\", got $error" }
}

/** Runs each test on a new player. The argument is a valid encoded state. */
fun main(arguments: Array<String>) {
    val state = parseValues(arguments.single())
    val tests = PlayerTest::class.java.methods.filter { it.isAnnotationPresent(Test::class.java) }
    var failureCount = 0
    for (test in tests) {
        try {
            test.invoke(PlayerTest(state))
        } catch (error: InvocationTargetException) {
            failureCount += 1
            System.err.println("FAILED ${test.name}: ${error.targetException}")
        }
    }
    println("${tests.size - failureCount} of ${tests.size} player tests passed")
    if (failureCount > 0 || tests.isEmpty()) exitProcess(1)
}
